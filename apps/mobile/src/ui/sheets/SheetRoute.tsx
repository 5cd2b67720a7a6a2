import { useLocalSearchParams, useRouter } from 'expo-router';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import type { SheetSize } from '../../services/sheetPresenter.ts';
import { SheetRegistryContext } from './useOpenSheet.ts';

function SheetRoute({ size }: { size: SheetSize }): ReactNode {
  const { sheetId } = useLocalSearchParams<{ sheetId: string }>();
  const { Frame } = useServices().sheetPresenter;
  const router = useRouter();
  const registry = use(SheetRegistryContext);
  const [sheet] = useState(() => registry.get(sheetId));

  useEffect(() => {
    // A deep link can name this route without a registered element.
    if (!sheet) router.dismissTo('/');
    registry.delete(sheetId);
  }, [registry, router, sheet, sheetId]);

  return sheet && <Frame size={size}>{sheet}</Frame>;
}

export function ContentSheetRoute(): ReactNode {
  return <SheetRoute size="content" />;
}

export function TallSheetRoute(): ReactNode {
  return <SheetRoute size="tall" />;
}
