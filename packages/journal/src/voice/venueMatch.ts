import { normalizeVenueName } from '../venue.ts';

/** Speakers add and omit these: "the Aria poker room" is "Aria". */
const OPTIONAL_WORDS = /\b(the|casino|poker|card|room|club|hotel|resort)\b/g;

/** Ignores what speech cannot convey: case, accents, spacing and punctuation. */
function getSpokenKey(name: string): string {
  return normalizeVenueName(name)
    .replace(/^the /, '')
    .replace(/&/g, 'and')
    .replace(/our\b/g, 'or')
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s.,'’-]/g, '');
}

function getDistinctiveKey(name: string): string {
  return getSpokenKey(normalizeVenueName(name).replace(OPTIONAL_WORDS, ''));
}

/** "River Club" and "River Casino" are two venues, but "River" can be either. */
function isShortFormOf(firstName: string, secondName: string): boolean {
  return (
    getDistinctiveKey(firstName) !== '' &&
    getDistinctiveKey(firstName) === getDistinctiveKey(secondName) &&
    getSpokenKey(secondName).includes(getSpokenKey(firstName))
  );
}

function capitalizeWords(name: string): string {
  return name.replace(/(^| )(?!(?:of|and|the) )[a-z]/g, (letter) => letter.toUpperCase());
}

/** Returns the one known name that spokenName refers to, or else spokenName as a new name. */
export function matchVenueName(spokenName: string, knownNames: readonly string[]): string {
  const sameName = knownNames.find((name) => getSpokenKey(name) === getSpokenKey(spokenName));
  if (sameName !== undefined) return sameName;

  const [similarName, ...otherNames] = knownNames.filter(
    (name) => isShortFormOf(spokenName, name) || isShortFormOf(name, spokenName),
  );
  return similarName !== undefined && otherNames.length === 0
    ? similarName
    : capitalizeWords(spokenName);
}
