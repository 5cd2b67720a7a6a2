import { getMinorUnitScale, type Currency } from '../currency.ts';
import { DEFAULT_GAME } from './game.ts';
import type { SessionInput, SessionSummary } from './session.ts';

export type Blinds = Pick<SessionInput, 'smallBlind' | 'bigBlind'>;
export type GameSetup = Blinds & Pick<SessionInput, 'venueName' | 'game' | 'currency' | 'buyIn'>;

/** Common live stakes, in major units. */
const COMMON_STAKES: Record<Currency, string> = {
  USD: '1/2 1/3 2/5 5/10 10/20 25/50',
  EUR: '1/2 2/4 2/5 5/5 5/10 10/20',
  TWD: '10/20 25/50 50/100 100/200 200/400',
  HKD: '10/20 25/50 50/100 100/200 300/600',
  MOP: '10/20 25/50 50/100 100/200 300/600',
  JPY: '100/200 200/500 500/1000 1000/2000',
  KRW: '1000/2000 1000/3000 2000/5000 5000/10000',
  PHP: '10/20 25/50 50/100 100/200 200/400',
  MYR: '1/2 2/5 5/10 10/20 25/50',
};

const BUY_IN_PRESETS_IN_BIG_BLINDS = [40, 60, 100, 150, 200, 300];

export function listBlindPresets(currency: Currency): { smallBlind: number; bigBlind: number }[] {
  const scale = getMinorUnitScale(currency);
  return COMMON_STAKES[currency].split(' ').map((stakes) => {
    const [smallBlind, bigBlind] = stakes.split('/');
    return { smallBlind: Number(smallBlind) * scale, bigBlind: Number(bigBlind) * scale };
  });
}

export function listBuyInPresets(bigBlind: number | null): number[] {
  return bigBlind ? BUY_IN_PRESETS_IN_BIG_BLINDS.map((count) => count * bigBlind) : [];
}

/** Returns the values of session that prefill the next one. */
export function toGameSetup(session: SessionSummary): GameSetup {
  const { venue, game, currency, smallBlind, bigBlind, buyIn } = session;
  return {
    venueName: venue?.name ?? '',
    game: game || DEFAULT_GAME,
    currency,
    smallBlind,
    bigBlind,
    buyIn,
  };
}
