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

function pickItem<Item>(random: RandomGenerator, items: [Item, ...Item[]]): Item {
  return items[Math.floor(random() * items.length)] ?? items[0];
}

/** Returns an approximately standard normal number. */
function sampleNormal(random: RandomGenerator): number {
  return (random() + random() + random() - 1.5) * 2;
}

/** Plays a random walk with one step an hour, and rebuys below a quarter of the buy-in. */
function simulateSession(
  random: RandomGenerator,
  game: SampleGame,
  startedAt: number,
  edge: number,
): SimulatedSession {
  const durationMs = (90 + Math.floor(random() * 70) * 5) * MINUTE_MS;
  const endedAt = startedAt + durationMs;
  const habits = HABITS.filter(({ probability }) => random() < probability);
  const winRate = habits.reduce((total, { effect }) => total + effect, edge);

  const rebuys: SimulatedSession['rebuys'] = [];
  const stackUpdates: SimulatedSession['stackUpdates'] = [];
  let stack = game.buyIn;
  for (let at = startedAt + HOUR_MS; at < endedAt + HOUR_MS; at += HOUR_MS) {
    const result = (winRate + sampleNormal(random) * HOURLY_DEVIATION) * game.bigBlind;
    stack = Math.max(0, stack + roundToMajorUnit(result, game.currency));
    if (at >= endedAt) break;
    if (stack < game.buyIn / 4) {
      stack += game.buyIn;
      rebuys.push({ at, amount: game.buyIn, stack_after: stack });
    } else {
      stackUpdates.push({ at, stack });
    }
  }

  function pickTime(): number {
    return startedAt + Math.floor(random() * durationMs);
  }

  const blankInput = createBlankSessionInput({ ...game, ...createDeviceStart(startedAt) });
  const notes = pickItem(random, SESSION_NOTES);
  return {
    input: { ...blankInput, ...game, hasStartTime: true, endedAt, cashOut: stack, notes },
    rebuys,
    stackUpdates,
    tagEvents: habits.map(({ label }) => ({
      at: pickTime(),
      tag_id: getTagId(label),
      hand_id: null,
    })),
    quickNotes: random() < 0.4 ? [{ at: pickTime(), text: pickItem(random, QUICK_NOTES) }] : [],
  };
}

/** Returns sessions from the day before yesterday backwards. The latest is at River Club. */
function simulateSessions(now: number, options: SimulationOptions): SimulatedSession[] {
  const { sessionCount, dayCount, edge = 5 } = options;
  const random = createRandomGenerator(SEED);
  const lastDayIndex = Math.floor(toDeviceLocalTime(now) / DAY_MS) - 2;

  return Array.from({ length: sessionCount }, (_, index) => {
    const dayIndex = lastDayIndex - Math.floor(((index + random() / 3) * dayCount) / sessionCount);
    const startMinute = pickItem(random, START_HOURS) * 60 + Math.floor(random() * 60);
    const startedAt = fromDeviceLocalTime(dayIndex * DAY_MS + startMinute * MINUTE_MS);
    const regularGame = index === 0 ? RIVER_CLUB : pickItem(random, REGULAR_GAMES);
    const game = TRIP_SESSION_INDEXES.includes(index) ? TRIP_GAME : regularGame;
    return simulateSession(random, game, startedAt, edge);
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
  return store.write((writer) => writeSessions(writer, simulateSessions(writer.now, options)));
}
