import { MAX_AMOUNT } from '@poker-journal/journal/limits';
import type { TextRange, VoiceExtraction } from '@poker-journal/journal/voice/extraction';
import { extractMoney } from './money/money.ts';
import { findCurrency } from './numbers/monetaryUnits.ts';
import { extractStakes } from './stakes/stakes.ts';
import { extractTendencies } from './tendencies/tendencies.ts';
import { normalizeTranscript } from './text/normalize.ts';
import { getTextRange, type Finding } from './text/tokens.ts';
import { extractVenue } from './venue/venue.ts';
import type { VoiceExtractor } from './voiceExtractor.ts';

/** Returns the source ranges of findings in order, with overlapping ones merged. */
function listSourceRanges(findings: readonly (Finding<unknown> | null)[]): TextRange[] {
  const ranges = findings
    .flatMap((finding) => finding?.sources.map(getTextRange) ?? [])
    .sort((first, second) => first.start - second.start);
  const mergedRanges: TextRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** Returns null for an amount that is missing or that no session can hold. */
function limitAmount(amount: number | undefined): number | null {
  return amount !== undefined && Math.abs(amount) <= MAX_AMOUNT ? amount : null;
}

export class RuleBasedVoiceExtractor implements VoiceExtractor {
  async extractFields(transcript: string): Promise<VoiceExtraction> {
    const tokens = normalizeTranscript(transcript);
    // Each step masks the text that it read, so "Club 88" and "two-five" are never amounts.
    const { stakes, remainingTokens: tokensWithoutStakes } = extractStakes(tokens);
    const { venue, remainingTokens } = extractVenue(tokensWithoutStakes, transcript);
    const { buyIn, profit } = extractMoney(remainingTokens, stakes?.value.bigBlind ?? null);
    const tendencies = extractTendencies(remainingTokens);

    return {
      venue: venue?.value ?? null,
      sb: limitAmount(stakes?.value.smallBlind),
      bb: limitAmount(stakes?.value.bigBlind),
      buyIn: limitAmount(buyIn?.value),
      profit: limitAmount(profit?.value),
      currency: findCurrency(tokens),
      tendencies: tendencies.map(({ value }) => value.label.toLowerCase()),
      phrases: listSourceRanges([venue, stakes, buyIn, profit, ...tendencies]),
    };
  }
}
