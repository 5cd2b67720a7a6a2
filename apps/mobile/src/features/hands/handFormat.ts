import type { Currency } from '@poker-journal/journal/currency';
import { formatCompactMoney, formatMoney } from '@poker-journal/journal/money';
import { formatBigBlinds, getSignPrefix } from '@poker-journal/journal/numberFormat';
import type { Hand, HandSetup } from '@poker-journal/poker/hand/hand';
import { getPosition, type Position } from '@poker-journal/poker/hand/positions';
import type { DisplaySettings } from '@poker-journal/storage/hands/displaySettings';
import { useDisplaySettings } from './displaySettings.tsx';

/** How one hand's amounts and seats read under the hand history settings. */
export interface HandFormat {
  setup: HandSetup;
  currency: Currency;
  settings: DisplaySettings;
  /** Null if positions are hidden. */
  heroPosition: Position | null;
  /** Returns "$110" or "22 bb". */
  formatAmount: (amount: number) => string;
  /** Like formatAmount, but abbreviates a text longer than maxLength: "₩1.2M". */
  formatShortAmount: (amount: number, maxLength: number) => string;
  /** Like formatAmount, with a sign. */
  formatResult: (amount: number) => string;
  /** Returns "You", "CO", or without positions "Player 2", counted clockwise from hero. */
  getSeatName: (seatIndex: number) => string;
}

export function createHandFormat(
  setup: HandSetup,
  currency: Currency,
  settings: DisplaySettings,
): HandFormat {
  const { stacks, heroSeatIndex, bigBlind } = setup;

  function formatAmount(amount: number): string {
    if (settings.units === 'money') return formatMoney(amount, currency);
    return formatBigBlinds(amount, bigBlind);
  }

  function formatShortAmount(amount: number, maxLength: number): string {
    const text = formatAmount(amount);
    const isTooLong = settings.units === 'money' && text.length > maxLength;
    return isTooLong ? formatCompactMoney(amount, currency) : text;
  }

  function getSeatName(seatIndex: number): string {
    if (seatIndex === heroSeatIndex) return 'You';
    if (settings.arePositionsShown) return getPosition(seatIndex, stacks.length);
    return `Player ${((seatIndex - heroSeatIndex + stacks.length) % stacks.length) + 1}`;
  }

  return {
    setup,
    currency,
    settings,
    heroPosition: settings.arePositionsShown ? getPosition(heroSeatIndex, stacks.length) : null,
    formatAmount,
    formatShortAmount,
    formatResult: (amount) => getSignPrefix(amount) + formatAmount(Math.abs(amount)),
    getSeatName,
  };
}

export function useHandFormat(record: {
  hand: Pick<Hand, 'play'>;
  currency: Currency;
}): HandFormat {
  return createHandFormat(record.hand.play.setup, record.currency, useDisplaySettings());
}
