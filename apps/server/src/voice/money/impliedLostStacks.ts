import { isPurchase, type Statement } from './statement.ts';

/**
 * In "bought in for 300 and lost 300, then bought in for 200 and lost 200", each loss is one lost
 * stack, and none is the session's result.
 */
export function inferLostStacks(statements: readonly Statement[]): readonly Statement[] {
  const lostStacks = new Set(
    statements.filter(({ kind, amount }, index) => {
      const previous = statements[index - 1];
      return kind === 'loss' && previous && isPurchase(previous) && previous.amount === amount;
    }),
  );
  if (lostStacks.size < 2) return statements;
  return statements.map((statement) =>
    lostStacks.has(statement) ? { ...statement, kind: 'stackLost', amount: null } : statement,
  );
}
