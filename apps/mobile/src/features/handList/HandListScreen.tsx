import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Spade from 'lucide-react-native/icons/spade';
import { useState, type ReactNode } from 'react';
import { CardFan } from '../../ui/cards/CardFan.tsx';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { LargeHeader } from '../../ui/layout/Header.tsx';
import { Fill } from '../../ui/layout/Row.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { SplitView, useIsWideLayout } from '../../ui/layout/SplitView.tsx';
import { HandDetail } from '../handDetail/HandDetail.tsx';
import { useDraftsQuery } from '../hands/queries.ts';
import { StartSessionButton } from '../home/HomeActions.tsx';
import { HandFilters, type HandFilterSelection } from './HandFilters.tsx';
import { HandList } from './HandList.tsx';
import { useHandListQuery } from './useHandListQuery.ts';
import { useRecordHand } from './useRecordHand.tsx';

function HandListHeader(): ReactNode {
  const router = useRouter();
  const recordHand = useRecordHand();
  return (
    <LargeHeader
      title="Hands"
      trailing={
        <>
          <IconButton
            isFilled
            icon={SlidersHorizontal}
            label="Hand history settings"
            onPress={() => router.navigate('/hand-history')}
          />
          {recordHand && (
            <IconButton isFilled icon={Plus} label="Add a hand" onPress={recordHand} />
          )}
        </>
      }
    />
  );
}

function EmptyHandList(): ReactNode {
  const recordHand = useRecordHand();
  return (
    <Screen
      header={<HandListHeader />}
      footer={
        recordHand ? (
          <Button icon={Spade} label="Record hand" onPress={recordHand} />
        ) : (
          <StartSessionButton />
        )
      }
    >
      <EmptyState
        illustration={<CardFan cards={['As', 'Kh']} width={68} />}
        title="No hands yet"
        message="Record a key hand between two deals, then replay it here with its odds and get it analysed."
      />
    </Screen>
  );
}

export function HandListScreen(): ReactNode {
  const router = useRouter();
  const isWideLayout = useIsWideLayout();
  const [selection, setSelection] = useState<HandFilterSelection>({});
  const [selectedId, setSelectedId] = useState<string>();
  const { venue, ...filter } = selection;
  const { items: hands, loadNextPage } = useHandListQuery({ ...filter, venueId: venue?.id });
  const drafts = useDraftsQuery();
  const isFiltered = Object.values(selection).some((value) => value !== undefined);

  if (!hands || !drafts) return <Screen header={<HandListHeader />} />;
  if (hands.length + drafts.length === 0 && !isFiltered) return <EmptyHandList />;

  const detailHand = hands.find(({ id }) => id === selectedId) ?? hands[0];
  const list = (
    <Screen header={<HandListHeader />} isScrollable={false} isWide>
      <Fill>
        <HandFilters selection={selection} onChange={setSelection} />
        {isFiltered && hands.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title="No hands match"
            message="Try another result, position, score or venue."
          >
            <Button variant="secondary" label="Clear filters" onPress={() => setSelection({})} />
          </EmptyState>
        ) : (
          <HandList
            hands={hands}
            drafts={isFiltered ? [] : drafts}
            highlightedHandId={isWideLayout ? detailHand?.id : undefined}
            onPressHand={isWideLayout ? setSelectedId : (id) => router.navigate(`/hand/${id}`)}
            onEndReached={loadNextPage}
          />
        )}
      </Fill>
    </Screen>
  );

  return (
    <SplitView
      list={list}
      detail={detailHand ? <HandDetail key={detailHand.id} record={detailHand} /> : null}
    />
  );
}
