import { BETTING_TAGS } from './categories/betting.ts';
import { BODY_TAGS } from './categories/body.ts';
import { DISCIPLINE_TAGS } from './categories/discipline.ts';
import { EMOTION_TAGS } from './categories/emotion.ts';
import { FOCUS_TAGS } from './categories/focus.ts';
import { MINDSET_TAGS } from './categories/mindset.ts';
import { POSTFLOP_TAGS } from './categories/postflop.ts';
import { PREFLOP_TAGS } from './categories/preflop.ts';
import { READS_TAGS } from './categories/reads.ts';
import { TABLE_TAGS } from './categories/table.ts';
import type { Tag } from './tag.ts';

/** Every tag, in display order. */
export const TAGS: readonly Tag[] = [
  ...EMOTION_TAGS,
  ...FOCUS_TAGS,
  ...BODY_TAGS,
  ...MINDSET_TAGS,
  ...DISCIPLINE_TAGS,
  ...PREFLOP_TAGS,
  ...POSTFLOP_TAGS,
  ...BETTING_TAGS,
  ...READS_TAGS,
  ...TABLE_TAGS,
];

const TAGS_BY_ID = new Map(TAGS.map((tag) => [tag.id, tag]));
const TAGS_BY_LABEL = new Map(TAGS.map((tag) => [tag.label.toLowerCase(), tag]));

/** Returns the tag with this ID. Throws a RangeError if the catalogue has none. */
export function getTag(id: number): Tag {
  const tag = TAGS_BY_ID.get(id);
  if (tag === undefined) {
    throw new RangeError(`id (${id}) must be an integer from 1 to ${TAGS.length}`);
  }
  return tag;
}

/** Returns the tag with this label, compared case-insensitively, or undefined if there is none. */
export function getTagByLabel(label: string): Tag | undefined {
  return TAGS_BY_LABEL.get(label.trim().toLowerCase());
}
