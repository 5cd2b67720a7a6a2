import {
  calculateDecisionMetrics,
  type DecisionMetrics,
  type EquityCalculator,
} from '@poker-journal/poker/hand/metrics';
import type { Store } from '../store.ts';
import type { HandRecord } from './handRecords.ts';

/** Returns the metrics of each hero decision, calculated once for each version of the hand. */
export async function getHandMetrics(
  store: Store,
  { id, version, hand }: Pick<HandRecord, 'id' | 'version' | 'hand'>,
  calculateEquity: EquityCalculator,
): Promise<DecisionMetrics[]> {
  const cachedRow = await store.database
    .selectFrom('hand_metrics')
    .select('metrics_json')
    .where('hand_id', '=', id)
    .where('hand_version', '=', version)
    .executeTakeFirst();
  if (cachedRow) return JSON.parse(cachedRow.metrics_json);

  const metrics = await calculateDecisionMetrics(hand.play, calculateEquity);
  const row = { hand_id: id, hand_version: version, metrics_json: JSON.stringify(metrics) };
  await store.runTransaction(({ database, now }) =>
    database
      .replaceInto('hand_metrics')
      .values({ ...row, computed_at: now })
      .execute(),
  );
  return metrics;
}
