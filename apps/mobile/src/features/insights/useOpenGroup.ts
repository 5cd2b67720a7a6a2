import type { Grouping, SessionGroup } from '@poker-journal/journal/insights/groups';
import { useRouter } from 'expo-router';

/** Returns the function that opens the sessions of one of grouping's groups. */
export function useOpenGroup(grouping: Grouping): (group: SessionGroup) => void {
  const router = useRouter();
  return ({ key }) =>
    router.navigate({ pathname: '/insights/sessions', params: { grouping, groupKey: key } });
}
