import { useRouter } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActionTile } from '../../ui/controls/ActionTile.tsx';
import { Button } from '../../ui/controls/Button.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { CalculatorTile } from '../calculator/CalculatorTile.tsx';

export function StartSessionButton(): ReactNode {
  const router = useRouter();
  return (
    <Button label="Start session" icon={Play} onPress={() => router.navigate('/session/start')} />
  );
}

export function HomeActions(): ReactNode {
  const router = useRouter();
  return (
    <Row>
      <ActionTile
        icon={Plus}
        label="Past session"
        onPress={() => router.navigate('/session/past')}
      />
      <CalculatorTile />
      <ActionTile icon={Mic} label="Voice review" onPress={() => router.navigate('/voice')} />
    </Row>
  );
}
