import { getTag, TAGS } from '@poker-journal/journal/tags/catalogue';
import type { Tag } from '@poker-journal/journal/tags/tag';
import { listRecentTagIds } from '@poker-journal/storage/sessions/recentTags';
import { useStoreQuery } from '../../data/queries.ts';

/** Returns the tags used last, in catalogue order so that a tap does not move them. */
export function useRecentTags(): Tag[] | undefined {
  const tagIds = useStoreQuery({
    key: ['recentTagIds'],
    tables: ['tag_events'],
    readData: listRecentTagIds,
  });
  return tagIds?.map(getTag).sort((a, b) => TAGS.indexOf(a) - TAGS.indexOf(b));
}
