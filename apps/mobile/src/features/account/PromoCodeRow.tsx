import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { PromoCodeSheet } from './PromoCodeSheet.tsx';

export function PromoCodeRow(): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <ListRow
      icon={Ticket}
      title="Redeem a promo code"
      onPress={() => openSheet(<PromoCodeSheet />)}
    />
  );
}
