import { isCorrection } from '../text/corrections.ts';
import { compilePrefix, compileSuffix, skipWords } from '../text/patterns.ts';
import { findPhrases, getContext, type Phrase } from '../text/phrases.ts';
import { isAboutOtherSession } from '../text/relevance.ts';
import { selectSpeakerRanges } from '../text/speaker.ts';
import { getValues, type Token } from '../text/tokens.ts';
import { PURCHASE_RULES } from './purchaseRules.ts';
import { RESULT_RULES } from './resultRules.ts';
import { defineRule, isResult, type Statement, type StatementRule } from './statement.ts';

const RULES: readonly StatementRule[] = [
  ...PURCHASE_RULES,
  ...RESULT_RULES,
  defineRule('otherAmount', { 'five hundred': '#' }),
];

/** Adjacent words only: in "no rebuys cashed out 500", the cash-out did happen. */
const UNREALIZED_BEFORE = compileSuffix(
  `(should|could)(ve|a| have)${skipWords(3)} (when|while) i was`,
  '(no|not|never|without|zero|didnt|dont|wasnt|havent|couldnt|wouldnt|wont|refused|resisted|instead of|against)( (even|have|had|need|needed|want|to|a|any|single|going|do|get|fire|for|the|urge|quite)){0,4}',
  '((should|could|would|might)(ve|a|nt)?|id|ill)( (have|be|been))( (been|left|quit|stopped|finished|walked away))?',
  '(should|could|would)(ve|a)?|almost|nearly|considered|(thought|thinking|felt like|feels like)( (about|of|id|i|had|was)){0,2}',
  '(if|wish) (i|id)( had)?|(usually|normally|typically)( i)?',
  '(want|wanted|planned|planning|plan was|goal was|goal is|going|meant|hoping|hoped|tempted|trying|tried|supposed) to( (be|get|finish|leave))?|gonna',
);

const OTHER_ACTIVITY =
  '(blackjack|craps|roulette|baccarat|slots|pit|sports?|tournament|tourney|satellite|high hand|jackpot|promo|promotion|tips?|food|dinner|drinks|parking|valet|gas|taxi|uber|massage|dealers?|rake)';
const OTHER_ACTIVITY_AFTER = compilePrefix(
  `(at|on|in|for|from|playing) (the |a )?${OTHER_ACTIVITY}`,
);
const OTHER_ACTIVITY_BEFORE = compileSuffix(
  `(blackjack|craps|roulette|baccarat|slots)${skipWords(2)}( and)?`,
  'tournament|tourney',
);

function createStatement(tokens: readonly Token[], phrase: Phrase<StatementRule>): Statement {
  const amounts = getValues(phrase.tokens.filter(({ text }) => text === '#'));
  const [statedCount] = getValues(phrase.tokens.filter(({ text }) => text === 'COUNT'));
  const amountSum = amounts.reduce((sum, amount) => sum + amount, 0);
  return {
    kind: phrase.rule.kind,
    // A list, as in "rebought for 200 and 400", becomes its length and its mean.
    amount: amounts.length > 0 ? amountSum / amounts.length : null,
    count: amounts.length > 1 ? amounts.length : (statedCount ?? phrase.rule.impliedCount ?? null),
    tokens: phrase.tokens,
    context: getContext(tokens, phrase),
  };
}

function isRelevant({ kind, context }: Statement): boolean {
  return !(
    kind === 'ignored' ||
    UNREALIZED_BEFORE.test(context.before) ||
    OTHER_ACTIVITY_BEFORE.test(context.before) ||
    OTHER_ACTIVITY_AFTER.test(context.after) ||
    isAboutOtherSession(context)
  );
}

function getField(statement: Statement): string {
  if (isResult(statement)) return 'result';
  return statement.kind === 'runningTotal' ? 'buyIn' : statement.kind;
}

/** Removes each statement whose field is restated after a correction cue. */
function removeCorrected(statements: readonly Statement[]): Statement[] {
  const latestByField = new Map<string, Statement>();
  const correctedStatements = new Set<Statement>();
  for (const statement of statements) {
    const previous = latestByField.get(getField(statement));
    if (previous && isCorrection(statement.context)) correctedStatements.add(previous);
    latestByField.set(getField(statement), statement);
  }
  return statements.filter((statement) => !correctedStatements.has(statement));
}

/** Returns the statements in transcript order. tokens must come from classifyQuantities. */
export function findStatements(tokens: readonly Token[]): Statement[] {
  const phrases = selectSpeakerRanges(tokens, findPhrases(tokens, RULES));
  const statements = phrases.map((phrase) => createStatement(tokens, phrase));
  return removeCorrected(statements.filter(isRelevant));
}
