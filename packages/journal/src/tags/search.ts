import { TAGS } from './catalogue.ts';
import type { Tag } from './tag.ts';

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s-]+/)
    .filter((word) => word !== '');
}

function matchesQuery(text: string, queryWords: readonly string[]): boolean {
  const words = splitWords(text);
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}

/**
 * Returns the tags whose label, category or one synonym has a word starting with each word of
 * `query`. Label matches come first. A blank query matches every tag.
 */
export function searchTags(query: string): Tag[] {
  const queryWords = splitWords(query);
  const labelMatches = TAGS.filter((tag) => matchesQuery(tag.label, queryWords));
  const otherMatches = TAGS.filter((tag) =>
    [tag.category, ...tag.synonyms].some((text) => matchesQuery(text, queryWords)),
  );
  return [...new Set([...labelMatches, ...otherMatches])];
}
