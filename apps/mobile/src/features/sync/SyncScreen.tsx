import type { ReactNode } from 'react';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { RadialGlow } from '../../ui/RadialGlow.tsx';
import { THEMES } from '../../ui/theme.ts';
import { SyncFooter } from './SyncFooter.tsx';
import { SyncStatusHero } from './SyncStatusHero.tsx';
import { STATE_DESCRIPTIONS } from './syncText.ts';
import { useSyncSummary } from './useSync.ts';
import { VaultActions } from './VaultActions.tsx';

export function SyncScreen(): ReactNode {
  const summary = useSyncSummary();
  // The light theme's colors are dark for contrast, and would draw a shadow instead of a glow.
  const glowColor = THEMES.dark.colors[STATE_DESCRIPTIONS[summary.state].color];
  return (
    <Screen
      header={<Header title="Cloud sync" />}
      footer={<SyncFooter state={summary.state} />}
      background={
        <RadialGlow color={glowColor} centerX={0.5} centerY={0.33} extent={0.55} opacity={0.18} />
      }
    >
      <SyncStatusHero summary={summary} />
      <VaultActions state={summary.state} />
    </Screen>
  );
}
