import { splitWords } from '../text/patterns.ts';

/** Nouns that identify the words before them as the name of a venue. */
export const VENUE_NOUNS: ReadonlySet<string> = new Set(
  splitWords(`
    casino club room rooms cardroom cardhouse clubhouse poker card house hall lounge lodge social
    resort hotel saloon tavern pub inn parlor parlour racetrack raceway society
  `),
);

/** Nouns that complete a name after a possessive: "Dave's garage". */
export const PRIVATE_VENUE_NOUNS: ReadonlySet<string> = new Set(
  splitWords('place game home garage basement apartment flat condo kitchen'),
);

/** Words that describe a venue without naming it: "my friend's house", "an underground club". */
export const DESCRIPTIVE_WORDS: ReadonlySet<string> = new Set(
  splitWords(
    'friends buddys mates brothers neighbors neighbours underground private new different random small little',
  ),
);

/** Common words that can end a lowercase name: "quail run". */
export const FINAL_WORDS: ReadonlySet<string> = new Set(
  splitWords('run end place hand pot man well'),
);

/** Common words that can start a name: "Crazy Horse". */
export const INITIAL_WORDS: ReadonlySet<string> = new Set(
  splitWords('second third half morning evening crazy loose'),
);

/** Words that can start a lowercase name, and elsewhere start the next phrase. */
export const LEADING_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    big small little long short high low good great bad best worst new deep full easy slow fast
    first last next night day right hard cold hot wild
  `),
);

/** Words that form no lowercase name by themselves: "at the river", but "at the river club". */
export const GENERIC_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    river turn flop showdown button cutoff board felt cage cashier window desk counter rail door
    ace aces king kings queen queens jack jacks tens nines eights sevens pocket cards dealer dealers
    midnight noon dawn sunrise dinner lunch breakfast least peak point moment beginning close closing
    top bottom level rate stage height risk work school office gym bar buffet restaurant airport
    store bank car spot home place friend friends buddy buddys mates guy player players people regs
    blackjack craps roulette baccarat slots tournament tourney texas town dead mood times
  `),
);
