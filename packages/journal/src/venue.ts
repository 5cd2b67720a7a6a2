export interface Venue {
  id: string;
  name: string;
}

/** Returns the key by which two spellings are one venue. */
export function normalizeVenueName(name: string): string {
  return name.normalize('NFKC').trim().toLowerCase();
}
