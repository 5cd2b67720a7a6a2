import { describe, expect, it } from 'vitest';
import { buildResults } from '../../../../test/support/builders/resultBuilders.ts';
import type { SessionSource } from '../sessions/session.ts';
import { compareTags } from './tagComparisons.ts';

interface SessionBatch {
  profits: number[];
  tagIds?: number[];
  source?: SessionSource;
}

function compareBatches(...batches: SessionBatch[]) {
  const tagIdsBySession = new Map<string, number[]>();
  const sessions = batches.flatMap(({ profits, tagIds, source = 'live' }) => {
    const results = buildResults(profits, { source });
    if (tagIds) for (const { id } of results) tagIdsBySession.set(id, tagIds);
    return results;
  });
  return compareTags(sessions, tagIdsBySession);
}

describe('compareTags', () => {
  it('compares win rates from three sessions on each side', () => {
    const result = compareBatches({ profits: [-1, -1, -1], tagIds: [1] }, { profits: [1, 1, 1] });
    expect(result).toMatchObject({
      comparisons: [
        { withTag: { sessionCount: 3, winRate: 0 }, withoutTag: { sessionCount: 3, winRate: 1 } },
      ],
      pendingTags: [],
    });
  });

  it.each([
    [[1, 1], [1, 1, 1], 1, 0],
    [[1, 1, 1, 1], [1, 1], 0, 1],
    [[1], [], 2, 3],
  ])(
    'with %j tagged and %j untagged needs %i and %i more sessions',
    (taggedProfits, untaggedProfits, missingWithCount, missingWithoutCount) => {
      const result = compareBatches(
        { profits: taggedProfits, tagIds: [1] },
        { profits: untaggedProfits },
      );
      expect(result).toMatchObject({
        comparisons: [],
        pendingTags: [{ missingWithCount, missingWithoutCount }],
      });
    },
  );

  it('lists the largest difference first, whatever its sign', () => {
    const { comparisons } = compareBatches(
      { profits: [1, 1, -1], tagIds: [1] },
      { profits: [-1, -1, -1], tagIds: [2] },
      { profits: [1, 1, 1], tagIds: [3] },
    );
    expect(comparisons.map(({ tag }) => tag.id)).toEqual([2, 3, 1]);
  });

  it('leaves out imported sessions without a tag', () => {
    const { pendingTags } = compareBatches(
      { profits: [1, 1, 1], tagIds: [1] },
      { profits: [1, 1, 1], source: 'import' },
    );
    expect(pendingTags).toMatchObject([{ missingWithoutCount: 3 }]);
  });

  it('counts imported sessions that have a tag', () => {
    const { comparisons } = compareBatches(
      { profits: [1, 1, 1], tagIds: [1], source: 'import' },
      { profits: [1, 1, 1] },
    );
    expect(comparisons).toMatchObject([{ withTag: { sessionCount: 3 } }]);
  });
});
