import { DEFAULT_GAME } from '@poker-journal/journal/sessions/game';
import {
  createBlankSessionInput,
  type SessionInput,
} from '@poker-journal/journal/sessions/session';
import { createDeviceStart } from '@poker-journal/journal/sessions/wallClock';
import { findLastGameSetup } from '@poker-journal/storage/sessions/gameSetups';
import { useStoreQuery } from '../../data/queries.ts';
import { useDefaultCurrency } from '../currency/useDefaultCurrency.ts';

/** Returns an ended session dated today, prefilled from the last session; undefined while loading. */
export function useNewSessionInput(): SessionInput | undefined {
  const currency = useDefaultCurrency();
  return useStoreQuery({
    key: ['newSessionInput', currency],
    tables: [],
    readData: async (store) => ({
      ...createBlankSessionInput({ currency, ...createDeviceStart(store.getNow()) }),
      game: DEFAULT_GAME,
      ...(await findLastGameSetup(store)),
    }),
  });
}
