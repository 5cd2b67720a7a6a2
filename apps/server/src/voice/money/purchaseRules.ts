import { joinAlternatives, TOKEN_END } from '../text/patterns.ts';
import { BECAME, COPULA, GROW_STACK, LOCATION } from './ruleFragments.ts';
import { defineRule, type StatementRule } from './statement.ts';

const BUY = '(bought|buy|buying)( myself)? (in|into)';
const IN_FOR = `(in|into (it|the game)|in the game)( (total|all))? for`;
const TOTAL =
  '(in total|total|altogether|all together|all told|in all|all in all|combined|overall)';
const REBUY_VERB = joinAlternatives(
  'rebought|rebuy|rebuying|reloaded|reload|reloading|reupped|refilled|reentered',
  '(bought|buy|got|went|jumped) back in',
  `(${BUY}|bought|buy) again`,
);
const TOP_UP_VERB =
  '(topped|top|topping)( (it|myself|my stack|back))? (up|off)|(added|add|adding) on';
const PUT = '(put|threw|plopped|plunked|slapped|chucked|tossed|laid)';
const START = joinAlternatives(
  'started|start|starting|began|begin|entered|joined|opened|arrived',
  '(came|went|got|jumped|hopped|walked) in',
);
const INVEST = joinAlternatives(
  'bought|buy|purchased|invested|staked|risked|fired( off)?|(ponied|put) up',
  `${PUT} down|sat( down)?|loaded up( (with|for))?`,
);
const ADD_CHIPS = joinAlternatives(
  'bought|buy|got|grabbed|fired|loaded( up)?|invested|needed|chipped up',
  `(${PUT}|dropped|stuck) (in|on|down)|put`,
  '(pulled|took|take|dug) out|pulled|(atm|cage|wallet|pocket|back) (for|with)',
);
const AFTER_PURCHASE =
  '\\b(in|in for|sat with|started with|rebought( for)?|reloaded( for)?|(up|on|off)( for)?|added|another|then|plus) #( again| more)?';
const REBUY_NOUN = '(rebuys?|reloads?|add ons?|addons?|top ups?|top offs?)';
const BULLET = '(bullets?|buy ins?|shells?|buys)';
const ORDINAL = '(second|third|fourth|fifth|2nd|3rd|4th|another|next|last|final)';
const MORE =
  '(another|an extra|an additional|a further|a second|a third|a fresh|(a|my|#) (last|final))';
const EACH =
  '(each( time)?|apiece|a piece|a pop|a time|per( bullet)?|a bullet|every time|both times)';
const INDEFINITE_COUNT =
  '(a few|a couple( of)?|several|a bunch of|multiple|so many|too many|some|NUMBER)( more)?';
/** "For the max, which is 500". */
const STANDARD_SIZE =
  '( (the|my|a))?( (table )?(max|maximum|min|minimum|usual|standard|cap|full|same|(short )?stack)( buy( in)?)?( ,)?( (of|which is|which was|thats|so))?)?';
const PRICE = `( ,)?( (again|later|for|of|at|with|by|was|both|each|(the )?same|${MORE})){0,3} #( more)?( ${EACH})?`;
const FURTHER_PRICES = `(( ,| and| then){1,3}( for)? #(?= (,|\\.|and|then|cashed|left)${TOKEN_END}|$)){0,3}`;
/** A result, not a further purchase, follows "total" in "in for 500 total loss 200". */
const NO_RESULT = '(?! (profit|loss|win|result|cash))';

export const PURCHASE_RULES: readonly StatementRule[] = [
  defineRule('ignored', {
    'the max buy-in is 500': `(?<!for the )(max|maximum|min|minimum|average|usual) buy( in)?( (there|here))? (is|was) #`,
    'all in for 300': '(all|called|calls|limped|limps|comes|it|him|her) in (for|with) #',
    'I came in for 20 with kings': 'came in for #(?= (with|from|under|on|pre))',
  }),
  defineRule('totalBuyIn', {
    'total buy-in was 900': `(total|combined|overall) (of )?(buy ins?|investment|invested|outlay|in( for)?)${COPULA} #`,
    'buy-ins came to 900': `buy ins? (total|totall?ed|totall?ing|came to|added up to)${COPULA} #`,
    'in for a total of 900': `(${BUY}|in|invested|put in)( for)? (a )?(grand )?total (of )?#`,
    'in for 900 altogether': `(${BUY}( for| was)?|${IN_FOR}|invested|put in) #( ,)? ${TOTAL}${NO_RESULT}(?! (i|im|in for|#)${TOKEN_END})`,
    'overall I was in for 900': `${TOTAL}( ,)?( (i|im|was|had)){0,2} (${BUY}( for)?|${IN_FOR}|invested|put in) #`,
    'bought in for 900 including rebuys': `(${BUY}( for| was)?|${IN_FOR}) #(?=( ,)? (including|counting|that includes|which includes|(across|over|on) COUNT))`,
    'in for 900 after a rebuy': `${IN_FOR} #(?=( ,)? (after|with) (a|the|my|all|COUNT|rebuy|top|add|reload))`,
    "so that's 900 total": `(so|thats|makes|making)( (thats|it|that|makes)){0,2} # (in |invested )?${TOTAL}${NO_RESULT}`,
    '900 invested': `# (${TOTAL} (buy in|invested|in(?! for))|(invested|in buy ins)( ${TOTAL})?)`,
    'total of 900 in': 'total of # (in(?! (profit|the|winnings|losses))|invested)',
    'so 900 in': '(so|thats) # in(?= (,|\\.|and)|$)',
  }),
  defineRule('buyInCount', {
    'two bullets of 500': `(${IN_FOR} )?COUNT (full |separate |max )?${BULLET}(${PRICE}${FURTHER_PRICES})?`,
    'two 500 bullets': `(${IN_FOR} )?COUNT # ${BULLET}`,
    'got stacked twice for 200 each': `(?<=(stacked|felted|busted) )COUNT${PRICE}(?<=${EACH})`,
    'a single 500 buy-in': `(COUNT|a single|single) # ${BULLET}`,
    'in for 500 x 3': `(${BUY}( for)?|${IN_FOR}) (# (x|times) COUNT|COUNT #)`,
    '500 buy-in, twice': `# ${BULLET}( ,)? COUNT(?= [,.]|$)`,
    'bought in twice for 500': `${BUY} COUNT(${PRICE}${FURTHER_PRICES})?`,
    'in for 500 twice': `(${BUY}( for)?|${IN_FOR}) #( ,(?= COUNT [,.]))? COUNT(?! (more|#|${REBUY_NOUN}|${BULLET}|i|the|again))`,
  }),
  {
    impliedCount: 3,
    ...defineRule('buyInCount', {
      'on my third bullet': `on (my|the) third ${BULLET}`,
    }),
  },
  {
    impliedCount: 4,
    ...defineRule('buyInCount', {
      'on my fourth bullet': `on (my|the) fourth ${BULLET}`,
    }),
  },
  defineRule('unknownRebuy', {
    'rebought a few times': `(${REBUY_VERB}|${TOP_UP_VERB}|${BUY}) ${INDEFINITE_COUNT} times`,
    'several rebuys': `${INDEFINITE_COUNT} (rebuys|reloads|bullets|top ups|add ons|buy ins)`,
    'kept reloading': 'kept (on )?(rebuying|reloading|topping (up|off)|adding on)',
    'topped up to 500': `(${REBUY_VERB}|${TOP_UP_VERB})( back)? to #`,
    'rebought for less': `${REBUY_VERB}( for)? (more|less|short|some|half|double|the (max|min)(imum)?(?! (of |, )?#))`,
    "rebought, don't remember how much": `${REBUY_VERB}(?=( \\S+){0,4} (remember|forget|forgot|sure|idea|know) (for )?how)`,
    'topped up twice': '(topped (up|off)|added on)( COUNT)?',
  }),
  defineRule('rebuy', {
    'rebought for 300': `(${REBUY_VERB}|${TOP_UP_VERB})( COUNT)?${PRICE}${FURTHER_PRICES}( COUNT(?! (for|more|#|${BULLET}|${REBUY_NOUN})))?`,
    'reloaded for the same amount twice': `${REBUY_VERB}(( for| with)? the same( amount)?)?( COUNT)?`,
    'two rebuys of 300': `COUNT (more |full |extra )?${REBUY_NOUN}(${PRICE}${FURTHER_PRICES})?`,
    'a top-up of 100': `${REBUY_NOUN}${PRICE}${FURTHER_PRICES}`,
    'a 300 rebuy': `(COUNT (more )?|${MORE} )?# ((in|on|as|for) (a |the )?)?${REBUY_NOUN}(?! (for |of )?#)`,
    'second bullet was 300': `(COUNT (more|extra)|${ORDINAL}) ${BULLET}(${PRICE})?`,
    'one more 300 bullet': `(COUNT (more|extra)|${ORDINAL}) # ${BULLET}`,
    'second time for 300': `(second|third|fourth)( (one|time))?${PRICE}`,
    'hit the ATM for 300': '(atm|cash machine|back to the cage) for #',
    'added 100': `(added|add|adding|tacked on)( ${MORE})? #( more)?( COUNT(?! for))?`,
    'put in another 300': `(${BUY}( for| with)?|${IN_FOR}|${ADD_CHIPS}) (${MORE} #|# more|# again)`,
    'then another 300': `(?<=(^|[,.] |\\b(and|then|so|plus) |# ))(?<!back and )(${MORE} #|# more|# again)(?! (than|on|with|when|to|from|in the)\\b)`,
    'and again for 300': '(?<=(and|then|,) )(again|COUNT) (for|with|at) #',
    'then back in for 300': '(?<=\\bthen )back in for #',
    'in for 500, then 300': `(?<=${AFTER_PURCHASE} (, )?(and )?(then|later) )((a |one )?(last|final) |for )?#( again| more)?(?! (profit|loss|up|down|out(?! (for|with))|cash out(?! #)))`,
    // Without a later result, "in for 500 plus 200" states the profit.
    'in for 500 plus 300, out for 900': `(?<=${AFTER_PURCHASE} )plus #(?=( \\S+){0,8} (out|cashed|left|finished|ended|up|down|won|lost)${TOKEN_END})`,
  }),
  defineRule('unitAmount', {
    '500 each': `# ${EACH}`,
    'each one was 500': `each( (one|bullet|time))?( (was|for))? #`,
  }),
  defineRule('buyIn', {
    'bought in for the max, which is 500': `${BUY}( (short|deep|first|initially|originally))?${LOCATION}( (for|with|at))?${STANDARD_SIZE} #`,
    'buy-in was 500': `buy in${COPULA} #`,
    'sat down with 500': `(sat|sit|sitting)( (down|in))?( (short|deep))?${LOCATION} (with|for|(?<!sitting )on)${STANDARD_SIZE} #`,
    'started the night with 500': `${START}( (off|out|short|deep|the (night|day|session)))?${LOCATION} (with|on|from) #`,
    'spun 500 into 2,000': `(${GROW_STACK})( (my|a))? #(?= (up )?(in)?to #)`,
    'starting stack 500': `(starting stack|first bullet|initial buy|entry|investment|outlay|stake|max buy(?= of))${COPULA} #`,
    'went to River Club with 500': `(?<=VENUE (, )?)with #(?! (profit|left|in the|in my|on the|other))`,
    'originally in for 500': '(originally|initially|first) in for #',
    'spent 500 on chips': '(spent|paid) # (on|for) chips',
    'bought a rack for 500': 'bought (chips|a rack|a stack) for #',
    'invested 500': `${INVEST} #`,
    'put 500 on the table': `(${PUT}|dropped|stuck|brought|took) # ((on|onto|to) the (table|felt)|down|in play)`,
    'I put in 500':
      '(?<=(^|[,.] |VENUE |STAKES |\\bi ))(put in #|put # in)(?! (with|pre|on|the pot))',
    'in 500': '(?<=(^|[,.] |VENUE |STAKES |\\bwas ))in( with)? #',
    'a 500 buy-in':
      '# (initial |starting |(was|for|as) (my|the) )?(buy in|bullet|buy(?= ([,.]|at|and)|$)|investment|stake)',
    'lost my 500 stack': '(?<=\\b(lost|blew) (my|the) (entire )?)# stack',
    '500 into 2,000': '(?<=(^|[,.] ))#(?= into #)',
    'my 500 became 900': `(?<=(^|my |[,.] ))#(?= ${BECAME} #)`,
    'which was my whole buy-in': '(which|that) (was|is) (my|the) (whole|entire|full|only) buy in',
    'went from 500 to 900 and quit': `(?<=(^|\\. )(i )?)went from #(?= to #( \\S+){0,3} and (quit|left|called it))`,
    'my original 500': '(my|the) (first|initial|original) #',
    '500 to start': '# to (start|begin|sit|get in|buy in)',
    '500 starting stack': '# starting stack',
    'won 200 off 500':
      '(?<=# (profit |win |loss )?)(off|on|from)( of)? (an? |my )?((initial|original|starting) )?#(?= (stack|investment|[,.]|at)|$)',
    'lost 200 of my 500': '(?<=# )(out )?of (my|the) ((initial|original|starting) )?#',
    'the 500 I started with':
      '# (that |(is|was) what )?i ((bought in|sat( down)?|started|came( in)?) (for|with)|put in)',
    '500 in, 900 out': `# in(?= ([,.#]|and|at|lost|won|up|down|out|cashed|cash|left|finished|ended|STAKES)${TOKEN_END}|$)`,
    'sat 500 deep': '(?<=(sat|started|bought in) )# deep',
  }),
  defineRule('runningTotal', {
    'in for 800': `${IN_FOR}${STANDARD_SIZE} #`,
    '800 deep': '# deep',
  }),
];
