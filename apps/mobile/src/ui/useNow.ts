import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/services.ts';

/** Returns the current time, and re-renders the caller every intervalMs and on foreground. */
export function useNow(intervalMs: number): number {
  const { getNow } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const interval = setInterval(forceRender, intervalMs);
    const subscription = AppState.addEventListener('change', forceRender);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);

  return getNow();
}
