import { describe, expect, it } from 'vitest';

import { searchTags } from './search.ts';

const searchLabels = (query) => searchTags(query).map((tag) => tag.label);

describe('searchTags', () => {
  it('returns every tag for a blank query', () => {
    expect(searchTags('  ')).toHaveLength(97);
  });

  it('matches word prefixes in any order', () => {
    expect(searchLabels('LOSS chas')).toEqual(['Chasing losses']);
  });

  it('matches a synonym', () => {
    expect(searchLabels('steam')).toEqual(['Tilted']);
  });

  it('matches a category', () => {
    expect(searchLabels('body')).toContain('Hungry');
  });

  it('ranks label matches before synonym matches', () => {
    expect(searchLabels('tight')).toEqual(['Playing too tight', 'Solid ranges']);
  });

  it('returns no tags when nothing matches', () => {
    expect(searchTags('撲克')).toEqual([]);
  });
});
