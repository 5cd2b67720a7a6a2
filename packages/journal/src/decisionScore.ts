/** The player's score of their own play in a hand, from worst to best. */
export const DECISION_SCORES = [1, 2, 3, 4, 5] as const;
export const MIN_DECISION_SCORE = Math.min(...DECISION_SCORES);
export const MAX_DECISION_SCORE = Math.max(...DECISION_SCORES);
