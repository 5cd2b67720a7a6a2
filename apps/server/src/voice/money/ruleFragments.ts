import { joinAlternatives } from '../text/patterns.ts';

/** Pattern source for the optional words between a noun and its amount: "profit tonight was". */
export const COPULA =
  '( (amount|tonight|today|there|for the (night|day|session)))?( (was|is|of|at|were|came to|comes to|ended up being|,))?';

/** Pattern source for an optional location between a verb and its amount: "sat at the 2/5 with". */
export const LOCATION =
  '( (at|in|into|to|of|from|on|the|a|that|there|VENUE|STAKES|game|table|casino|room|tonight|today|now|here|early|again)){0,7}';

/** Pattern source for the verb in "spun 500 into 2,000". */
export const GROW_STACK = 'spun|turned|ran|parlayed|built';

/** Pattern source for the verb in "my 500 became 900". */
export const BECAME = '(became|turned into)';

/** Pattern source for the time at which play stopped. */
export const SESSION_END = joinAlternatives(
  '(when|by the time) (i|we) (finally )?(left|quit|stopped|finished|got up|stood up|racked up|cashed out)',
  '(when|by the time) the (game|table|room) (broke( up)?|ended|closed)',
  'when (it|all) was (all )?(over|said and done|time to (go|leave))|when the dust settled',
  '(, )?(which is|(and )?thats) (where|when|how) i (finished|ended|left|quit|stopped)',
  '(at|in|by) the (very )?(end|finish)( of (the (night|day|session|evening)|it( all)?|play))?',
);

/** Pattern source for a word that occurs in the description of a hand. */
export const HAND_WORD =
  '(flop|flopped|turn|river|rivered|shoved?|shoves|jammed|all in|aces|kings|queens|jacks|set|flush|straight|bluff|bluffed|cooler|bad beat|suckout|flip|hand|pot)';
