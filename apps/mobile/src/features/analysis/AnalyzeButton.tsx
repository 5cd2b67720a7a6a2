import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { useOpenStylePicker } from './style/useOpenStylePicker.tsx';

export function AnalyzeButton({ record }: { record: HandRecord }): ReactNode {
  const router = useRouter();
  const openStylePicker = useOpenStylePicker(record, (analysisId) =>
    router.navigate(`/hand/${record.id}/analysis?analysisId=${analysisId}&isNew=true`),
  );
  if (openStylePicker) return <Button label="Analyse" icon={Sparkles} onPress={openStylePicker} />;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      Add what you did in this hand to get an analysis.
    </Text>
  );
}
