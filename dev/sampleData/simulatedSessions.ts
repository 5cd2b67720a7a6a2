import { roundToMajorUnit } from '@poker-journal/journal/money';
import {
  createBlankSessionInput,
  type SessionInput,
} from '@poker-journal/journal/sessions/session';
import { createDeviceStart } from '@poker-journal/journal/sessions/wallClock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@poker-journal/journal/time/duration';
import { fromDeviceLocalTime, toDeviceLocalTime } from '@poker-journal/journal/time/localTime';
import { createRandomGenerator, type RandomGenerator } from '@poker-journal/poker/random';
import { insertRecords, type Writer } from '@poker-journal/storage/records/writer';
import { toSessionColumns } from '@poker-journal/storage/sessions/sessionColumns';
import { resolveVenueId } from '@poker-journal/storage/sessions/venues';
import type { Store } from '@poker-journal/storage/store';
import { getRandomItem } from './randomValues.ts';
import {
  getTagId,
  HABITS,
  QUICK_NOTES,
  REGULAR_GAMES,
  RIVER_CLUB,
  SESSION_NOTES,
  TRIP_GAME,
  type SampleGame,
} from './sampleContent.ts';

const SEED = 11;
const START_HOURS: [number, ...number[]] = [0, 10, 13, 14, 16, 18, 19, 19, 19, 20, 20, 21];
/** The standard deviation of an hour's result, in big blinds. */
const HOURLY_DEVIATION = 48;
const TRIP_SESSION_INDEXES = [30, 31, 32, 33, 34];

interface SimulationOptions {
  sessionCount: number;
  dayCount: number;
  /** The expected win rate without any habit, in big blinds an hour. */
  edge?: number;
}

interface SimulatedSession {
  input: SessionInput;
  rebuys: { at: number; amount: number; stack_after: number }[];
  stackUpdates: { at: number; stack: number }[];
  tagEvents: { at: number; tag_id: number; hand_id: null }[];
  quickNotes: { at: number; text: string }[];
}

/** Returns an approximately standard normal number. */
function sampleNormal(getRandom: RandomGenerator): number {
  return (getRandom() + getRandom() + getRandom() - 1.5) * 2;
}

/** Plays a random walk with one step an hour, and rebuys below a quarter of the buy-in. */
function simulateSession(
  getRandom: RandomGenerator,
  game: SampleGame,
  startedAt: number,
  edge: number,
): SimulatedSession {
  const durationMs = (90 + Math.floor(getRandom() * 70) * 5) * MINUTE_MS;
  const endedAt = startedAt + durationMs;
  const habits = HABITS.filter(({ probability }) => getRandom() < probability);
  const winRate = habits.reduce((total, { effect }) => total + effect, edge);

  const rebuys: SimulatedSession['rebuys'] = [];
  const stackUpdates: SimulatedSession['stackUpdates'] = [];
  let stack = game.buyIn;
  for (let at = startedAt + HOUR_MS; at < endedAt + HOUR_MS; at += HOUR_MS) {
    const result = (winRate + sampleNormal(getRandom) * HOURLY_DEVIATION) * game.bigBlind;
    stack = Math.max(0, stack + roundToMajorUnit(result, game.currency));
    if (at >= endedAt) break;
    if (stack < game.buyIn / 4) {
      stack += game.buyIn;
      rebuys.push({ at, amount: game.buyIn, stack_after: stack });
    } else {
      stackUpdates.push({ at, stack });
    }
  }

  function getRandomTime(): number {
    return startedAt + Math.floor(getRandom() * durationMs);
  }

  const blankInput = createBlankSessionInput({ ...game, ...createDeviceStart(startedAt) });
  const notes = getRandomItem(getRandom, SESSION_NOTES);
  return {
    input: { ...blankInput, ...game, hasStartTime: true, endedAt, cashOut: stack, notes },
    rebuys,
    stackUpdates,
    tagEvents: habits.map(({ label }) => ({
      at: getRandomTime(),
      tag_id: getTagId(label),
      hand_id: null,
    })),
    quickNotes:
      getRandom() < 0.4
        ? [{ at: getRandomTime(), text: getRandomItem(getRandom, QUICK_NOTES) }]
        : [],
  };
}

/** Returns sessions from the day before yesterday backwards. The latest is at River Club. */
function simulateSessions(now: number, options: SimulationOptions): SimulatedSession[] {
  const { sessionCount, dayCount, edge = 5 } = options;
  const getRandom = createRandomGenerator(SEED);
  const lastDayIndex = Math.floor(toDeviceLocalTime(now) / DAY_MS) - 2;

  return Array.from({ length: sessionCount }, (_, index) => {
    const dayIndex =
      lastDayIndex - Math.floor(((index + getRandom() / 3) * dayCount) / sessionCount);
    const startMinute = getRandomItem(getRandom, START_HOURS) * 60 + Math.floor(getRandom() * 60);
    const startedAt = fromDeviceLocalTime(dayIndex * DAY_MS + startMinute * MINUTE_MS);
    const regularGame = index === 0 ? RIVER_CLUB : getRandomItem(getRandom, REGULAR_GAMES);
    const game = TRIP_SESSION_INDEXES.includes(index) ? TRIP_GAME : regularGame;
    return simulateSession(getRandom, game, startedAt, edge);
  });
}

async function writeSessions(writer: Writer, simulatedSessions: SimulatedSession[]): Promise<void> {
  const venueIds = new Map<string, string | null>();
  for (const name of new Set(simulatedSessions.map(({ input }) => input.venueName))) {
    venueIds.set(name, await resolveVenueId(writer, name));
  }
  const sessions = simulatedSessions.map((session) => ({ ...session, id: writer.createId() }));

  function listChildren<Values>(
    selectValues: (session: SimulatedSession) => Values[],
  ): (Values & { id: string; session_id: string })[] {
    return sessions.flatMap((session) =>
      selectValues(session).map((values) => ({
        ...values,
        id: writer.createId(),
        session_id: session.id,
      })),
    );
  }

  await insertRecords(
    writer,
    'sessions',
    sessions.map(({ id, input }) => ({
      ...toSessionColumns(input, venueIds.get(input.venueName) ?? null),
      id,
      source: 'live' as const,
    })),
  );
  await insertRecords(
    writer,
    'rebuys',
    listChildren(({ rebuys, input: { currency } }) =>
      rebuys.map((rebuy) => ({ ...rebuy, currency })),
    ),
  );
  await insertRecords(
    writer,
    'stack_updates',
    listChildren(({ stackUpdates, input: { currency } }) =>
      stackUpdates.map((update) => ({ ...update, currency })),
    ),
  );
  await insertRecords(
    writer,
    'tag_events',
    listChildren(({ tagEvents }) => tagEvents),
  );
  await insertRecords(
    writer,
    'quick_notes',
    listChildren(({ quickNotes }) => quickNotes),
  );
}

/** Inserts a seeded history in which results follow the player's habits. */
export function insertSimulatedSessions(store: Store, options: SimulationOptions): Promise<void> {
  return store.runTransaction((writer) =>
    writeSessions(writer, simulateSessions(writer.now, options)),
  );
}
