import path from 'node:path';
import { runInThisContext } from 'node:vm';
import { calculateEquity } from '@poker-journal/poker/equity/equity';
import { beforeAll, describe, expect, it } from 'vitest';
import { parseMatchup } from '../../bench/equity/parseMatchup.ts';
import { bundleScript } from '../../bench/hermes/bundleScript.ts';

describe('the serialized equity worklets', () => {
  let bundle;

  beforeAll(async () => {
    const script = await bundleScript(
      path.join(import.meta.dirname, '../support/equity/serializedEquity.ts'),
    );
    bundle = runInThisContext(`${script}; entry`);
  });

  it.each([
    ['random hands', { hero: 'AhAs', board: '', opponents: ['random', 'random'] }],
    [
      'wide and narrow ranges',
      { hero: 'JhTh', board: 'Ah7h2c', opponents: ['20%', '10%', 'QQ+', 'AsKs'] },
    ],
    ['an enumerated flop', { hero: 'JhTh', board: 'Ah7h2c', opponents: ['AK'] }],
  ])('give the result of the source modules for %s', async (_, matchup) => {
    const result = await bundle.calculateSerializedEquity(matchup);

    expect(result).toEqual(calculateEquity(parseMatchup(matchup)));
  });
});
