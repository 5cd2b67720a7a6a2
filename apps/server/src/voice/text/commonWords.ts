import { splitWords } from './patterns.ts';

/** Words that are capitalized without being part of a name. */
export const CAPITALIZED_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    i im id ive ill ok tv atm uber am pm ev gto utg
    monday tuesday wednesday thursday friday saturday sunday christmas
    mondays tuesdays wednesdays thursdays fridays saturdays sundays
    january february march april may june july august september october november december
    nl nlh nlhe plo no limit holdem hold em omaha
  `),
);

/** Articles, pronouns, prepositions, interjections, auxiliaries and adverbs. */
export const FUNCTION_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    a an the this that these those some any each every all both another other same such much many
    more most few couple several half none nothing something anything everything lot lots bit
    me my myself we us our you your he him his she her it its they them their who what which
    thats theres heres hes shes theyre weve lets everyone everybody someone nobody
    at in on to from for with without of off by about around over under up down out into onto near
    after before during until till since through across against between behind ahead past via per
    and or but so then than because cause though although while when where how why if as like plus
    minus not never yes yeah yep yup nope nah okay alright well oh ugh wow yo hey hi hello man bro
    bruh dude mate lads guys damn lol lah la leh lor po anyway anyways please thanks sorry god
    is are was were be been being do does did have has had will would should could can must might
    isnt wasnt werent dont didnt havent hadnt wont cant couldnt wouldnt shouldnt gonna wanna
    today tonight yesterday tomorrow todays tonights yesterdays nights now again earlier later ago
    early late already still just only also too very really quite pretty super kinda sorta way
    here there back away once twice ever always maybe almost overall total altogether instead even
    outside inside beside along down unfortunately nearly whatever somewhere anywhere else
  `),
);

/** Words that belong to a name only if they are capitalized or followed by a venue noun. */
export const COMMON_WORDS: ReadonlySet<string> = new Set([
  ...FUNCTION_WORDS,
  ...splitWords(`
    morning afternoon arvo evening weekend week month year hour hours minute minutes time times oclock
    go goes went gone get gets got gotten come came take took make made give gave put keep kept
    play plays sit sat stood buy buys bought rebuy rebuys rebought reload cash win wins won lose
    loses lost loss leave left quit run ran feel felt think thought know knew say said tell told saw text ask meet met
    see drove flew hit broke break stuck blew spent paid brought began start finish end add net
    log note notes record review recap entry update summary remind remember call fold raise bet
    played playing called named cashed ended finished started walked stayed racked booked logging
    session sessions sesh game games table tables seat blind blinds stake stakes profit result
    venue location hand hands pot pots stack chips bullet bullets ins money dollars bucks straddle
    max min tilt tilted tired focused bored calm patient confident drunk usual regular weekly monthly friendly casual local nearby live
    terrible awful horrible brutal rough tough decent solid nice amazing awesome fun quick soft
    loose tight crazy sick ugly weird boring lovely disaster initial final second third
  `),
]);
