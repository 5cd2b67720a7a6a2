import { assertNoFieldErrors, RuleError } from '@poker-journal/journal/ruleError';
import { DEFAULT_GAME } from '@poker-journal/journal/sessions/game';
import type { Session, SessionInput } from '@poker-journal/journal/sessions/session';
import { getDeviceUtcOffset } from '@poker-journal/journal/time/localTime';
import type { VoiceExtraction } from '@poker-journal/journal/voice/extraction';
import {
  buildReviewedSession,
  findReviewErrors,
  listNewTagIds,
  type ReviewDefaults,
  type ReviewForm,
} from '@poker-journal/journal/voice/reviewForm';
import { matchVenueName } from '@poker-journal/journal/voice/venueMatch';
import { readLocalValue } from '../localValues.ts';
import { DEFAULT_CURRENCY, FALLBACK_CURRENCY } from '../preferences.ts';
import { insertRecord, type Writer } from '../records/writer.ts';
import { closeOpenBreaks } from '../sessions/breaks.ts';
import { getSession, listChildRows } from '../sessions/sessionDetail.ts';
import { applySessionChanges, insertSession } from '../sessions/sessions.ts';
import { listSessions } from '../sessions/sessionSummaries.ts';
import { findVenueByName, listVenues } from '../sessions/venues.ts';
import type { Reader, Store } from '../store.ts';
import { findVoiceDraft, removeVoiceDraft } from './voiceDrafts.ts';

/** A transcript with the values extracted from it. */
export interface VoiceReview {
  id: string;
  createdAt: number;
  transcript: string;
  extraction: VoiceExtraction;
}

export interface ReviewConfirmation {
  draftId: string;
  form: ReviewForm;
  /** The session to update, or null to create one. */
  sessionId: string | null;
}

/** Matches the spoken venue to a known one, and takes game and currency from its last session. */
export async function readReviewDefaults(
  reader: Reader,
  { createdAt, extraction }: VoiceReview,
): Promise<ReviewDefaults> {
  const venues = await listVenues(reader);
  const venueName =
    extraction.venue === null
      ? ''
      : matchVenueName(
          extraction.venue,
          venues.map(({ name }) => name),
        );
  const venue = findVenueByName(venues, venueName);
  const [lastSession] = venue ? await listSessions(reader, { venueId: venue.id }, 1) : [];
  return {
    venueName,
    game: lastSession?.game || DEFAULT_GAME,
    currency:
      lastSession?.currency ??
      (await readLocalValue(reader, DEFAULT_CURRENCY)) ??
      FALLBACK_CURRENCY,
    startedAt: createdAt,
    utcOffsetMinutes: getDeviceUtcOffset(createdAt),
  };
}

async function writeSession(
  writer: Writer,
  input: SessionInput,
  earlierSession: Session | null,
): Promise<string> {
  if (earlierSession === null) return insertSession(writer, input, 'voice');
  await applySessionChanges(writer, earlierSession.id, input);
  await closeOpenBreaks(writer, earlierSession, input.endedAt ?? writer.now);
  return earlierSession.id;
}

/** Moves the draft into a new or earlier session in one transaction. Returns the session's ID. */
export function confirmVoiceReview(
  store: Store,
  { draftId, form, sessionId }: ReviewConfirmation,
): Promise<string> {
  return store.runTransaction(async (writer) => {
    const draft = await findVoiceDraft(writer, draftId);
    if (!draft?.extraction) {
      throw new RuleError(
        `draftId (${draftId}) is missing or has no extraction`,
        'This review was already saved or discarded.',
      );
    }
    const earlierSession = sessionId === null ? null : await getSession(writer, sessionId);
    if (earlierSession && earlierSession.currency !== form.currency) {
      throw new RuleError(
        `form.currency (${form.currency}) must equal the session's (${earlierSession.currency})`,
        'This session is in another currency. Choose it again to check the amounts.',
      );
    }
    assertNoFieldErrors(findReviewErrors(form, earlierSession, writer.now));

    const savedSessionId = await writeSession(
      writer,
      buildReviewedSession(form, earlierSession),
      earlierSession,
    );
    for (const tagId of listNewTagIds(form, earlierSession)) {
      await insertRecord(writer, 'tag_events', {
        session_id: savedSessionId,
        tag_id: tagId,
        at: null,
        hand_id: null,
      });
    }
    await insertRecord(writer, 'voice_reviews', {
      session_id: savedSessionId,
      created_at: draft.createdAt,
      transcript: draft.transcript,
      extracted_json: JSON.stringify(draft.extraction),
    });
    await removeVoiceDraft(writer, draftId);
    return savedSessionId;
  });
}

export async function listVoiceReviews(reader: Reader, sessionId: string): Promise<VoiceReview[]> {
  const rows = await listChildRows(reader, 'voice_reviews', sessionId);
  return rows.map((row) => ({
    id: row.id,
    createdAt: row.created_at,
    transcript: row.transcript,
    extraction: JSON.parse(row.extracted_json),
  }));
}
