import type { Card } from '@poker-journal/poker/cards';
import { listPlayedStreets, type PlayedStreet } from '@poker-journal/poker/hand/frames';
import { findAssumedPart, type HandPlay } from '@poker-journal/poker/hand/hand';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import {
  describeHeroPosition,
  describePots,
  describeSession,
  describeShownCards,
  describeStacks,
  describeTable,
  listActionLines,
  STREET_NAMES,
} from '../hands/descriptions.ts';
import type { HandFormat } from '../hands/handFormat.ts';

/** As players write them: "Kx" is a king of any suit, and "X" any card. */
export function formatKnownCards(cards: readonly Card[], { assumedCards }: HandPlay): string {
  const texts = cards.map((card) => {
    const assumedPart = findAssumedPart(card, assumedCards);
    if (assumedPart === undefined) return card;
    return assumedPart === 'suit' ? `${card[0]}x` : 'X';
  });
  return texts.join(' ');
}

function listStreetLines(played: PlayedStreet, play: HandPlay, format: HandFormat): string[] {
  const { street, newCards, startPot, steps } = played;
  if (newCards.length === 0 && steps.length === 0) return [];
  const title = `${STREET_NAMES[street]} ${formatKnownCards(newCards, play)}`.trim();
  return [
    `${title} (pot ${format.formatAmount(startPot)})`,
    ...listActionLines(steps, format).map(({ text }) => text),
  ];
}

/** Returns the hand as plain text for a message or a forum. */
export function formatHandText({ hand, session, notes }: HandRecord, format: HandFormat): string {
  const { play, outcome } = hand;
  const { arePositionsShown, areNotesShown } = format.settings;
  const heroText = `You have ${formatKnownCards(play.heroCards, play)}`;
  const paragraphs = [
    [describeSession(session), describeTable(format), describeStacks(play, format)],
    [arePositionsShown ? `${heroText} ${describeHeroPosition(format)}` : heroText],
    ...listPlayedStreets(play).map((played) => listStreetLines(played, play, format)),
    [
      ...outcome.shownCards.map(
        (shown) =>
          `${describeShownCards(shown, play.board, format)}: ${formatKnownCards(shown.cards, play)}`,
      ),
      ...describePots(hand, format),
      `Result: ${format.formatResult(outcome.result)}`,
    ],
    areNotesShown ? [notes] : [],
  ];
  return paragraphs
    .map((lines) => lines.join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
