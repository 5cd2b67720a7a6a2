import type { ReactNode } from 'react';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useDefaultCurrency } from '../currency/useDefaultCurrency.ts';
import { Calculator } from './Calculator.tsx';
import { useSaveTargetsQuery } from './queries.ts';

/** A blank calculator in the live session's currency, or else the default one. */
export function CalculatorScreen(): ReactNode {
  const defaultCurrency = useDefaultCurrency();
  const sessions = useSaveTargetsQuery();
  if (!sessions) return <Screen header={<Header title="Calculator" />} />;

  const liveSession = sessions.find(({ status }) => status === 'live');
  return (
    <Calculator session={liveSession} initialCurrency={liveSession?.currency ?? defaultCurrency} />
  );
}
