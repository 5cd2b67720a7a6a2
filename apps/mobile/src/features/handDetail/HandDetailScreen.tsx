import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingHandScreen } from '../hands/MissingHandScreen.tsx';
import { useHandQuery } from '../hands/queries.ts';
import { HandDetail } from './HandDetail.tsx';

export function HandDetailScreen(): ReactNode {
  const { handId } = useLocalSearchParams<{ handId: string }>();
  const record = useHandQuery(handId);
  return record ? (
    <HandDetail record={record} />
  ) : (
    <MissingHandScreen isLoading={record === undefined} />
  );
}
