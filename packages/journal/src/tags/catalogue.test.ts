import { describe, expect, it } from 'vitest';

import { getTag, getTagByLabel, TAGS } from './catalogue.ts';
import { TAG_CATEGORIES } from './tag.ts';

describe('TAGS', () => {
  it('has the IDs 1 to 97', () => {
    const expectedIds = Array.from({ length: 97 }, (_, index) => index + 1);
    expect(TAGS.map((tag) => tag.id)).toEqual(expectedIds);
  });

  it('lists every category in display order', () => {
    expect([...new Set(TAGS.map((tag) => tag.category))]).toEqual(TAG_CATEGORIES);
  });

  it('uses each label and synonym once', () => {
    const phrases = TAGS.flatMap((tag) => [tag.label, ...tag.synonyms]).map((phrase) =>
      phrase.toLowerCase(),
    );
    expect(phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index)).toEqual([]);
  });
});

describe('getTag', () => {
  it('returns the tag with the ID', () => {
    expect(getTag(2).label).toBe('Tilted');
  });

  it('throws for an ID outside the catalogue', () => {
    expect(() => getTag(98)).toThrow('id (98) must be an integer from 1 to 97');
  });
});

describe('getTagByLabel', () => {
  it('ignores case and surrounding whitespace', () => {
    expect(getTagByLabel(' chasing LOSSES ')?.label).toBe('Chasing losses');
  });

  it('returns undefined for an unknown label', () => {
    expect(getTagByLabel('Running bad')).toBeUndefined();
  });
});
