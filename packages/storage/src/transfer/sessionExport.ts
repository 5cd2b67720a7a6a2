import { formatSessionsCsv } from '@poker-journal/journal/csv/csvExport';
import { RuleError } from '@poker-journal/journal/ruleError';
import type { OutputFile } from '@poker-journal/journal/textFile';
import { readTagsAndScores } from '../insights/tagsAndScores.ts';
import { listSessions } from '../sessions/sessionSummaries.ts';
import type { Store } from '../store.ts';
import { formatFileName } from './fileName.ts';

/** Returns a CSV file of the ended sessions, oldest first. */
export async function exportSessions(store: Store): Promise<OutputFile> {
  const summaries = await listSessions(store, { status: 'ended' });
  if (summaries.length === 0) {
    throw new RuleError('store has no ended session', 'Finish a session first, then export it.');
  }
  const { tagIdsBySession } = await readTagsAndScores(store);
  const noteRows = await store.database
    .selectFrom('sessions')
    .select(['id', 'notes_text'])
    .where('notes_text', '!=', '')
    .execute();
  const notesBySession = new Map(noteRows.map((row) => [row.id, row.notes_text]));
  const sessions = summaries.reverse().map((summary) => ({
    ...summary,
    notes: notesBySession.get(summary.id) ?? '',
    tagIds: tagIdsBySession.get(summary.id) ?? [],
  }));
  return {
    name: formatFileName('sessions', store.getNow(), 'csv'),
    mimeType: 'text/csv',
    text: await formatSessionsCsv(sessions),
  };
}
