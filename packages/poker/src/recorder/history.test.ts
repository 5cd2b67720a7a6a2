import { describe, expect, it } from 'vitest';
import { buildDraft, PREFLOP_SCRIPT } from '../../../../test/support/builders/handBuilders.ts';
import { pushDraft, restoreHistory, undoChange } from './history.ts';

describe('undoChange', () => {
  const history = { draft: buildDraft(), previousDrafts: [] };

  it('reverts several actions that were entered together', () => {
    expect(undoChange(pushDraft(history, buildDraft('f f f f'))).draft.actions).toEqual([]);
  });

  it('keeps the notes', () => {
    const changed = pushDraft(history, buildDraft('f', { notes: 'Seat 4 tanked' }));
    expect(undoChange(changed).draft.notes).toBe('Seat 4 tanked');
  });
});

describe('restoreHistory', () => {
  it('undoes the last board card before the actions of the previous street', () => {
    const history = restoreHistory(buildDraft(PREFLOP_SCRIPT, { step: 'flop', board: ['Qh'] }));
    expect(undoChange(history).draft).toEqual(buildDraft(PREFLOP_SCRIPT, { step: 'flop' }));
  });

  it('returns to the street of an undone action', () => {
    const history = restoreHistory(buildDraft(PREFLOP_SCRIPT, { step: 'flop' }));
    expect(undoChange(history).draft).toEqual(buildDraft('f f f f 1500 5000 f f'));
  });
});
