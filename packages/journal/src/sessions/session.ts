import type { Currency } from '../currency.ts';
import { formatDate } from '../time/format.ts';
import { toLocalTime, type LocalTime } from '../time/localTime.ts';
import type { Venue } from '../venue.ts';

export type SessionStatus = 'live' | 'ended';
export type SessionSource = 'live' | 'manual' | 'voice' | 'import';

/** A session's own values. Null means that the value is unknown; none is ever invented. */
export interface SessionValues {
  /** Empty if unknown. */
  game: string;
  currency: Currency;
  smallBlind: number | null;
  bigBlind: number | null;
  buyIn: number | null;
  cashOut: number | null;
  /** An imported file's profit where its amounts do not give it. Overrides the derived profit. */
  importedProfit: number | null;
  status: SessionStatus;
  /** If hasStartTime is false, only the local date of this instant is known. */
  startedAt: number;
  hasStartTime: boolean;
  /** Where the session started. Every date and time of the session is shown at this offset. */
  utcOffsetMinutes: number;
  endedAt: number | null;
  /** Time played, breaks excluded. Applies where the start time or endedAt is unknown. */
  statedMinutes: number | null;
  /** Total of the breaks that have no clock times, as an imported file gives it. */
  breakMinutes: number;
}

export interface SessionInput extends SessionValues {
  /** Empty if unknown. */
  venueName: string;
  notes: string;
}

export interface SessionSummary extends SessionValues {
  id: string;
  venue: Venue | null;
  source: SessionSource;
  rebuyCount: number;
  rebuyTotal: number;
  totalBuyIn: number | null;
  /** Null while the session is live. */
  profit: number | null;
  /** Null while the session is live, or if unknown. */
  durationMs: number | null;
}

export interface Rebuy {
  id: string;
  amount: number;
  /** Null, like stackAfter, for a rebuy added after the session. */
  at: number | null;
  stackAfter: number | null;
}

export interface StackUpdate {
  id: string;
  at: number;
  stack: number;
}

export interface SessionBreak {
  id: string;
  startedAt: number;
  /** Null while paused. */
  endedAt: number | null;
}

export interface TagEvent {
  id: string;
  tagId: number;
  /** Null for a tag added after the session. */
  at: number | null;
  handId: string | null;
}

export interface QuickNote {
  id: string;
  /** Null for a note added after the session. */
  at: number | null;
  text: string;
}

export interface Session extends SessionSummary {
  notes: string;
  rebuys: Rebuy[];
  stackUpdates: StackUpdate[];
  breaks: SessionBreak[];
  tagEvents: TagEvent[];
  quickNotes: QuickNote[];
}

export function getLocalStartTime(
  session: Pick<SessionValues, 'startedAt' | 'utcOffsetMinutes'>,
): LocalTime {
  return toLocalTime(session.startedAt, session.utcOffsetMinutes);
}

export function formatStartDate(
  session: Pick<SessionValues, 'startedAt' | 'utcOffsetMinutes'>,
): string {
  return formatDate(getLocalStartTime(session));
}

/** Returns the createdAt of a hand or a calculation, or null if it was added after session. */
export function getTimeInSession(session: SessionSummary, createdAt: number): number | null {
  const isDuringSession = session.status === 'live' || createdAt <= (session.endedAt ?? -Infinity);
  return isDuringSession ? createdAt : null;
}

/** Returns an ended session of which nothing but currency and start is known. */
export function createBlankSessionInput(
  known: Pick<SessionInput, 'currency' | 'startedAt' | 'utcOffsetMinutes'>,
): SessionInput {
  return {
    venueName: '',
    game: '',
    smallBlind: null,
    bigBlind: null,
    buyIn: null,
    cashOut: null,
    importedProfit: null,
    status: 'ended',
    hasStartTime: false,
    endedAt: null,
    statedMinutes: null,
    breakMinutes: 0,
    notes: '',
    ...known,
  };
}

export function toSessionInput(session: Session): SessionInput {
  return {
    venueName: session.venue?.name ?? '',
    game: session.game,
    currency: session.currency,
    smallBlind: session.smallBlind,
    bigBlind: session.bigBlind,
    buyIn: session.buyIn,
    cashOut: session.cashOut,
    importedProfit: session.importedProfit,
    status: session.status,
    startedAt: session.startedAt,
    hasStartTime: session.hasStartTime,
    utcOffsetMinutes: session.utcOffsetMinutes,
    endedAt: session.endedAt,
    statedMinutes: session.statedMinutes,
    breakMinutes: session.breakMinutes,
    notes: session.notes,
  };
}
