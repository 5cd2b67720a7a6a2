import type { ReactNode } from 'react';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useDefaultCurrency } from '../currency/useDefaultCurrency.ts';
import { Calculator } from './Calculator.tsx';
import { useRecentSessionsQuery } from '../sessions/queries.ts';

/** A blank calculator in the live session's currency, or else the default one. */
export function CalculatorScreen(): ReactNode {
  const defaultCurrency = useDefaultCurrency();
  const sessions = useRecentSessionsQuery();
  if (!sessions) return <Screen header={<Header title="Calculator" />} />;

  const liveSession = sessions.find(({ status }) => status === 'live');
  return (
    <Calculator session={liveSession} initialCurrency={liveSession?.currency ?? defaultCurrency} />
  );
}
