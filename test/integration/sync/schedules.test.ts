import { describe, expect } from 'vitest';
import { runSchedule } from '../../../bench/sync/schedule.ts';
import { it } from './fixtures.ts';

describe('three devices with edits, clock skew, lost responses and crashes', () => {
  it.for([1, 2, 3, 4, 5, 6])('match the reference model for seed %i', async (seed, { server }) => {
    await expect(runSchedule(server, seed)).resolves.toBeUndefined();
  });
});
