import { useRouter } from 'expo-router';
import CalculatorIcon from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { ActionTile } from '../../ui/controls/ActionTile.tsx';

export function CalculatorTile(): ReactNode {
  const router = useRouter();
  return (
    <ActionTile
      icon={CalculatorIcon}
      label="Calculator"
      onPress={() => router.navigate('/calculator')}
    />
  );
}
