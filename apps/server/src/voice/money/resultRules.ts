import { joinAlternatives, TOKEN_END } from '../text/patterns.ts';
import { BECAME, COPULA, GROW_STACK, LOCATION, SESSION_END } from './ruleFragments.ts';
import { defineRule, type StatementRule } from './statement.ts';

const THAN_BUY_IN = 'than (that|my buy in|(what )?i (came|started|sat|bought|brought|put|walked))';
const WIN_SUFFIX = joinAlternatives(
  '(in |of |net |pure )?profit|win|winner|gain|score|in winnings',
  'up(?! (to|from))|ahead|in front(?! of)|on top(?! of)|richer|better off|to the good(?! (people|folks))|in the (black|green|plus)',
  `more ${THAN_BUY_IN}|(?<=with # )more(?= [,.]|$)`,
);
const LOSS_SUFFIX = joinAlternatives(
  '(net )?loss|loser|in losses|(?<=took a # )(hit|l|beating)',
  'down(?! (to|from))|(?<=(out|finished|ended|ended up) # )behind',
  'poorer|lighter|(?<=im # )light|worse off|out of pocket|in the (hole|red)',
  `less ${THAN_BUY_IN}`,
);
/** "Left with 300 profit" states no cash-out, but "left with 800 profit 300" does. */
const CASH_OUT_AMOUNT = `( (my|a|all|last|remaining|final|stack|total|of)){0,4} #(?! (${WIN_SUFFIX}|${LOSS_SUFFIX})\\b(?!( (was|is|of))? #))`;

const LEAVE = joinAlternatives(
  'left|leave|leaving|quit|bounced|dipped|bailed|exit|exited|escaped|stopped|called it( a (night|day)| quits)?',
  '(walked|walk|walking|limped|crawled|came|got|went|headed|go|drove)( (out|away|off|home|up))|walked(?! in)',
  '(ended|end|ending|finished|finish|finishing|wound|wrapped|closed)( (up|off|out))?( (the|my) (night|day|session|evening))?',
  '(stood|picked|packed|racked|colou?red) up',
);
const THEN_LEFT =
  '( [,.]|( ,)? (and|before|then|when|so))( then| i)? (cashed out|left|leaving|quit|quitting|racked up|hit the cage|called it|went home)(?! (for|with|#|up|down|at))';
const TABLE_VERB = joinAlternatives(
  'started|entered|joined|arrived|loaded|reloaded|returned|continued|played|stayed|moved|kicked',
  'opened|called|raised|limped|shoved|jammed|pushed|bluffed|doubled|folded|covered',
);
const END_TIME =
  '( (at|after))? (NUMBER( (am|pm|oclock|hours?( later)?|in the morning))?|midnight|the (end|door))';
const CASH_OUT =
  '(cashed|cash|racked|racking|checked|colou?red)( (me|it))? (out|up)|cashed( in)?( my chips)?|racked|bagged up';
const LOSS_VERB = joinAlternatives(
  'lost|lose|losing|dropped|blew|dumped|donated|torched|burned|burnt|dusted|punted|spewed',
  'donked|bled|leaked|flushed|squandered|wasted|pissed|sank|surrendered|incinerated|coughed',
);
const LOSE = `${LOSS_VERB}( (off|through|away|out|up))?`;
const WIN = joinAlternatives(
  'won|win|winning|made|make|making|profited|netted|netting|took down|cleared|booked|banked|pocketed|earned',
  'gained|scored|shipped|scooped|binked|printed|bagged|snagged|grossed|picked up',
  '(raked|pulled|hauled) in|locked (up|in)',
  '(ground|grinded|eked|squeezed|scraped|squeaked)( out)?',
);
const WHOLE_STACK = joinAlternatives(
  '(it|that|them|those) (all|both|too|as well)|all of (it|that|them)|everything|the (lot|rest)',
  'both|all( (#|COUNT|NUMBER))?(?! (in|night|day|the|but|my))',
  'every (last )?(cent|penny|chip|dollar|bit)',
  '(the|my) (whole|entire) (thing|lot|stack|buy in)|(all )?(my|the) (stack|buy in|chips|money|shirt)',
);
/** "Won big at the club, 1,800." */
const DETACHED_AMOUNT = `( (big|again|money|a bit|a little|a lot))?${LOCATION} [,.] #(?= ([,.]|this time|in total|overall)|$)`;
const AT_END =
  '(finished|ended|left|walked away|walked out|came out|wound|cashed out|quit|got out|went home)( up)?( the (night|day|session))?';

export const RESULT_RULES: readonly StatementRule[] = [
  defineRule('ignored', {
    'stop loss of 500': `(stop loss|stop win|win rate|loss limit)${COPULA} #`,
    'ran it up 400': '(ran|run|built|spun|worked|ground)( it| that| my stack)? up #',
    'left with my 300 plus 120': `${LEAVE} with my #(?= plus (another )?#)`,
    'signed up 20': '(showed|woke|signed|looked|called|opened|turned|flipped) (up|down) #',
  }),
  defineRule('cashOut', {
    'cashed out for 900': `(${CASH_OUT})${LOCATION}(${END_TIME}(?= (for|with)))?( (for|with|at))?${CASH_OUT_AMOUNT}`,
    'final stack was 900': `(cash out|money out|(final|ending|end|closing) (stack|count|chip count))${COPULA}${CASH_OUT_AMOUNT}`,
    'walked away with 900': `${LEAVE}${LOCATION}(${END_TIME})? (with|holding)${CASH_OUT_AMOUNT}`,
    'finished on 900': `(ended|finished)( up)?( the (night|day|session))? (on|at|sitting on)${CASH_OUT_AMOUNT}`,
    'and skated with 900': `(?<=\\band (then |i )?)(?!${TABLE_VERB})\\w+ed( (out|off|away|home))? with #(?= [,.]|$)`,
    'left for 900': `(left|quit|got up)${LOCATION} for${CASH_OUT_AMOUNT}`,
    'out for 900': `out( the door)? (for|with)${CASH_OUT_AMOUNT}`,
    'in 500, out 900': `(?<=\\bin (for )?# (, |and |\\. )?)out( at)?${CASH_OUT_AMOUNT}`,
    'took 900 off the table':
      '(took|pulled|carried|brought) # (off the table(?! in profit)|to the (cage|cashier))',
    'took home 900': `((took|brought|dragged|carried) (home|back)|salvaged)${CASH_OUT_AMOUNT}`,
    'spun 500 into 2,000': `(?<=((${GROW_STACK})( (my|a))? (#( buy in)?|it|that)|[,.] #) )into #`,
    'my 500 became 900': `(?<=(^|my |[,.] )# )${BECAME} #`,
    '900 is what I left with':
      '#( ,)? ((which|and that|thats) )?((is|was) what |what |(?<=which ))i (cashed( out)?|left with|walked( away| out)? with)',
    'ran it up to 900 and left': `(?<=\\b(up|back|down|it|that|from #) to )#( (in|after) NUMBER hours)?${THEN_LEFT}`,
    'I had 95 left and went home': `(?<=\\b(i|and) (had|have) )#( left| in front of me| now)?${THEN_LEFT}`,
    'took my last 95 and left': `(took|picked up|grabbed)( (my|the)( last| remaining)?)? #${THEN_LEFT}`,
    'put in 500 and took out 900': '(?<=\\bin # (, |and )?)(took|got|pulled) (out|back) #',
    'when the table broke I had 900': `${SESSION_END}( ,)? (i had|i have|my stack (was|is)|i was (at|on|sitting on|(down|up) to)|there was) #`,
    'my stack at the end was 900': `(stack|chips|count) ${SESSION_END}${COPULA} #`,
    'lost all but 60': `${LOSE} (all|it all|all of it|everything)( ,)? (but|except( for)?|apart from|bar)( (my|the) last)? #`,
    '500 in and 900 back': '(?<=# in (, )?(and )?(got )?)# back',
    '900 in my rack': '# in (my|the) racks?',
    'handed the cage 900': '(handed|gave) the (cage|cashier) #',
    'got 900 back at the cage': '(got|collected) # (back )?(at|from) the (cage|cashier|window)',
    'the cashier gave me 900': '(cage|cashier) (gave|paid|handed) me #',
    '900 out': '# (cash out|out)(?! (of|((for|with) )?#(?! hours)))',
    '900 when I left': `# (left |in front of me )?${SESSION_END}`,
    'left with nothing': `(${LEAVE}|${CASH_OUT}|out)( (with|for))? (nothing|zilch|nada|zip|lint|squat|no money|no chips|empty handed|empty pockets)`,
    'nothing to cash out': 'nothing ((left )?to (cash( out)?|show for it)|out(?! of)|back)',
  }),
  defineRule('stackLost', {
    'got felted': '(got|get|getting|was|been) (felted|stacked|busted|cleaned out|wiped out)',
    busted: `(felted|busted|busto|bust)(?! (a|an|the|him|her|them|this|some|someone|my|flush|straight|draws?|#|NUMBER|out of the tourn\\w+)${TOKEN_END})`,
    'went broke': '(went|go|going|left|went home|walked out) (broke|bust)',
    'lost my 500 buy-in': `${LOSE} (my|the|that)( entire| first| initial)?(?= # (buy in|stack|bullet))`,
    'did the lot': '(did|done) (the lot|my (money|dough|stack))',
    'never cashed out': '(didnt|never) cash(ed)? out( anything)?(?! yet)',
    'lost it all': `${LOSE} ${WHOLE_STACK}`,
    'in for 500 and lost it': `(?<=(#|rebought|reloaded|COUNT) (, |\\. )?(and |then |i ){0,2})${LOSE} (it|that|them)`,
    'both gone':
      '(all|both|everything|every (chip|cent|penny|dollar))( (of it|of them|was|is|were|#|NUMBER)){0,3} (gone|lost|torched|dusted)(?! #)',
    'in for 500, gone in an hour': '(?<=# , )gone(?= ([,.]|in|by|within)( |$)|$)',
    'nothing left':
      '(that|which) (went|was gone) (too|as well)|(it|that|which) was gone|nothing left',
  }),
  defineRule('reversal', {
    'gave it all back':
      '(gave|give|giving|won|lost|got|made|clawed|ground|grinded|battled|fought|climbed|built|bled|dumped)( (it|all|most|some|half|of|that|a|bit|little|lot|my|way|#)){0,4} back(?! (in|to even|from|home))',
    recovered: 'recovered|comeback',
  }),
  defineRule('breakEven', {
    'broke even': '(broke|break|breaking)( (dead|about|roughly|right))? even',
    'finished flat': `${AT_END}( (dead|about|roughly|right|at|all|completely|pretty much)){0,2} (even(?! (though|more))|flat|level|square)`,
    'even for the night':
      '(dead|back to|im) even|even (on|for) the (night|day|session)|even steven|all square',
    'a wash':
      '(a|total|complete) wash|no (profit|win|gain)( ,)? (no|or) loss|(didnt|neither) (win|won)( ,)? (n?or|didnt) (lose|lost)',
    'left with what I came with': `(${LEAVE}|${CASH_OUT}|out)( (with|for|right))? (the (exact )?same|(what|where) i (came|started|bought|sat|put))`,
  }),
  {
    impliedCount: 1,
    ...defineRule('win', {
      'doubled my money': 'doubled (my|the)( (money|buy in)|(?= # buy in))',
      'left with double': `(${LEAVE}|${CASH_OUT})( (with|for))? double`,
      'doubled up and left': 'doubled (it|up)(?= and (left|quit|went home))',
      '500 buy-in and I doubled it': '(?<=buy in (, )?(and )?(i )?)doubled it',
    }),
  },
  {
    impliedCount: 2,
    ...defineRule('win', {
      'tripled my money': 'tripled (my|the)( (money|buy in)|(?= # buy in))',
      'tripled up and left': 'tripled (it|up)(?= and (left|quit|went home))',
    }),
  },
  {
    impliedCount: 0.5,
    ...defineRule('loss', {
      'in for 500 and lost half of it': `(?<=(in (for )?#|buy in) (, )?(and )?(i )?)${LOSE} half( of (it|that))?(?= (and (left|quit)|\\.)|$)`,
    }),
  },
  defineRule('loss', {
    'stuck 200': `(down|stuck|behind|minus|negative|buried|in the (hole|red))( (by|for|a total of|overall))? #`,
    'lost 200': `${LOSE}( (a total of|the whole|(my|the)(?! # (buy in|stack|bullet))))? #`,
    'result was minus 200': `(profit|net|result|total)${COPULA} (minus|negative) #`,
    'a loss of 200': `(loss|losses|damage|loser|deficit|donation)${COPULA}( for)? #`,
    'the damage at River Club was 200': `(loss|damage)${LOCATION} (was|is) #`,
    'it cost me 200':
      '(cost me|set me back|took me for|got me for|gave away|(im|i am|i was) out) #',
    'got crushed for 200':
      'got (taken|crushed|smoked|wrecked|destroyed|killed|hammered|smashed|rinsed|clipped|beat up) for #',
    'lost again, 200': `(lost|loss|loser|damage)${DETACHED_AMOUNT}`,
    'gave the regs 200': `gave (them|the (VENUE )?(regs|table|game|locals)|(the )?VENUE) #(?! back)|gave #(?= to (the|VENUE))(?! to the dealer)`,
    'lit 200 on fire': '(lit|set) # on fire',
    '200 down the drain':
      '# (down the (drain|toilet)|gone|lost(?! (#|it|all|the|a|my|both|everything|that))|short(?! (stack|buy)))',
    'left 200 behind': 'left # (behind|there|on the table|at (the )?VENUE)',
    '200 in the hole': `# ${LOSS_SUFFIX}(?<!down(?= #))`,
    'down two buy-ins': `(down|stuck|${LOSE}) COUNT (full )?(buy ins?|bullets?)(( ,)?( (of|at))? #( each)?)?`,
  }),
  defineRule('win', {
    'up 300': `(up|ahead( of the game)?|plus|positive|in the (black|green)( for)?|in (profit|front)|on top)( (by|a total of|overall))? #(?! (more|rebuy|add on|top up|(buy in|${LOSS_SUFFIX})\\b(?! #)))`,
    'won 300': `${WIN}( (a total of|myself))? #(?! (loss|loser))`,
    'profit was 300': `(profit|net|result|win|winnings|gain|surplus)${COPULA} #`,
    'the profit at River Club was 300': `(profit|win|winnings)${LOCATION} (was|is|were) #`,
    'added 300 to the bankroll': 'added # to (the|my) (bankroll|roll)',
    'beat the game for 300': `(beat|crushed|took|hit|smashed)( (it|them))?${LOCATION} for #`,
    'the game paid me 300': '(game|table|VENUE|STAKES) (paid|gave|made|earned) me #',
    'took 300 off the regs':
      'took # (off|from|out of) (them|the (game|regs|tourists|locals|STAKES)|(the )?VENUE)',
    '300 to the good': `# ${WIN_SUFFIX}(?<!up(?= #))`,
    'won big, 1,800': `(won|win|winner|profit)${DETACHED_AMOUNT}`,
    'with my 300 plus another 120': '(?<=with my (#|buy in) )plus another #',
    'went home with an extra 300': '(home|with) an extra #',
    'up two buy-ins': '(up|won|made) COUNT (full )?buy ins?',
  }),
];
