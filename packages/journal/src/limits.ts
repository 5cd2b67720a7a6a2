/** In minor units. */
export const MAX_AMOUNT = 10 ** 12;
export const MAX_VENUE_NAME_LENGTH = 80;
export const MAX_GAME_NAME_LENGTH = 80;
export const MAX_QUICK_NOTE_LENGTH = 500;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_TRANSCRIPT_LENGTH = 10_000;
