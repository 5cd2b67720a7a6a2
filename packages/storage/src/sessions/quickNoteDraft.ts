import type { LocalValue } from '../localValues.ts';

/** Returns the unsaved text of a session's next quick note, which survives a restart. */
export function getQuickNoteDraft(sessionId: string): LocalValue<string> {
  return { key: `quick_note_draft:${sessionId}`, defaultValue: '' };
}
