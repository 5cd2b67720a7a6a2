import { calculationSchema } from '@poker-journal/api/calculationSchema';
import type { Currency } from '@poker-journal/journal/currency';
import { getTimeInSession, type SessionSummary } from '@poker-journal/journal/sessions/session';
import { mapCalculationAmounts, type Calculation } from '@poker-journal/poker/equity/calculation';
import Joi from 'joi';
import { rescaleStoredAmounts } from './hands/storedAmounts.ts';
import { insertRecord } from './records/writer.ts';
import { getSession, listChildRows } from './sessions/sessionDetail.ts';
import type { Reader, Store } from './store.ts';

export interface CalculationInput {
  sessionId: string;
  calculation: Calculation;
  /** Of the amounts in calculation. */
  currency: Currency;
}

export interface SavedCalculation extends CalculationInput {
  id: string;
  /** Null if it was saved after its session ended. */
  at: number | null;
}

/** Validates and stores a calculation, and returns its ID. */
export function saveCalculation(
  store: Store,
  { sessionId, calculation, currency }: CalculationInput,
): Promise<string> {
  return store.runTransaction(async (writer) => {
    Joi.assert(calculation, calculationSchema);
    const session = await getSession(writer, sessionId);
    return insertRecord(writer, 'calculations', {
      session_id: session.id,
      created_at: writer.now,
      calculation_json: JSON.stringify(calculation),
      currency,
    });
  });
}

/** Returns the calculations of session in saving order, with the typed numbers in its currency. */
export async function listCalculations(
  reader: Reader,
  session: SessionSummary,
): Promise<SavedCalculation[]> {
  const rows = await listChildRows(reader, 'calculations', session.id);
  return rows.map((row) => {
    const { value, currency } = rescaleStoredAmounts<Calculation>(
      { value: JSON.parse(row.calculation_json), currency: row.currency },
      session.currency,
      mapCalculationAmounts,
    );
    const at = getTimeInSession(session, row.created_at);
    return { id: row.id, sessionId: session.id, at, calculation: value, currency };
  });
}
