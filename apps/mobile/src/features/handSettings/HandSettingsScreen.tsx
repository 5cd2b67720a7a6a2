import {
  DISPLAY_SETTINGS,
  type DisplaySettings,
} from '@poker-journal/storage/hands/displaySettings';
import { HAND_TABLES, listHands } from '@poker-journal/storage/hands/handRecords';
import { readLocalValue } from '@poker-journal/storage/localValues';
import { DEFAULT_CURRENCY, FALLBACK_CURRENCY } from '@poker-journal/storage/preferences';
import type { Store } from '@poker-journal/storage/store';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveLocalValue } from '../../data/localValues.ts';
import { useStoreQuery } from '../../data/queries.ts';
import { SegmentedControl } from '../../ui/controls/SegmentedControl.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ListPanel, RowDivider } from '../../ui/lists/ListPanel.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { SwitchRow } from '../../ui/lists/SwitchRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useDisplaySettings } from '../hands/displaySettings.tsx';
import { HandPreview } from './HandPreview.tsx';
import { createPlaceholderHand, type PreviewHand } from './placeholderHand.ts';

const TABS = [
  { value: 'display', label: 'Display' },
  { value: 'content', label: 'Content' },
] as const;
const CARD_STYLE_OPTIONS = [
  { value: 'classic', label: 'Classic' },
  { value: 'solid', label: 'Solid' },
] as const;
const SUIT_COLOR_OPTIONS = [
  { value: false, label: 'Two' },
  { value: true, label: 'Four' },
];
const UNIT_OPTIONS = [
  { value: 'money', label: 'Currency' },
  { value: 'bb', label: 'bb' },
] as const;

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactNode {
  return (
    <Row style={styles.choiceRow}>
      <RowDivider />
      <Text weight="semibold" style={styles.choiceLabel}>
        {props.label}
      </Text>
      <View style={styles.choice}>
        <SegmentedControl isOnSurface {...props} />
      </View>
    </Row>
  );
}

async function readPreview(store: Store): Promise<{ caption: string; hand: PreviewHand }> {
  const [latestHand] = await listHands(store, {}, { limit: 1 });
  if (latestHand) return { caption: 'Your latest hand', hand: latestHand };
  const currency = (await readLocalValue(store, DEFAULT_CURRENCY)) ?? FALLBACK_CURRENCY;
  return { caption: 'An example, until you record a hand', hand: createPlaceholderHand(currency) };
}

export function HandSettingsScreen(): ReactNode {
  const [tab, setTab] = useState<'display' | 'content'>('display');
  const settings = useDisplaySettings();
  const saveSettings = useSaveLocalValue(DISPLAY_SETTINGS);
  const preview = useStoreQuery({
    key: ['handPreview'],
    tables: HAND_TABLES,
    readData: readPreview,
  });

  function updateSettings(changes: Partial<DisplaySettings>): void {
    saveSettings({ ...settings, ...changes });
  }

  return (
    <Screen header={<Header title="Hand history" />}>
      <SegmentedControl
        label="Hand history settings"
        options={TABS}
        value={tab}
        onChange={setTab}
      />
      {tab === 'display' ? (
        <ListPanel>
          <ChoiceRow
            label="Card style"
            options={CARD_STYLE_OPTIONS}
            value={settings.cardStyle}
            onChange={(cardStyle) => updateSettings({ cardStyle })}
          />
          <ChoiceRow
            label="Suit colours"
            options={SUIT_COLOR_OPTIONS}
            value={settings.isFourColor}
            onChange={(isFourColor) => updateSettings({ isFourColor })}
          />
          <ChoiceRow
            label="Stack units"
            options={UNIT_OPTIONS}
            value={settings.units}
            onChange={(units) => updateSettings({ units })}
          />
        </ListPanel>
      ) : (
        <ListPanel>
          <SwitchRow
            title="Show positions"
            subtitle="Name players BTN, CO and so on"
            isOn={settings.arePositionsShown}
            onChange={(arePositionsShown) => updateSettings({ arePositionsShown })}
          />
          <SwitchRow
            title="Show notes"
            subtitle="In hands that you view and share"
            isOn={settings.areNotesShown}
            onChange={(areNotesShown) => updateSettings({ areNotesShown })}
          />
        </ListPanel>
      )}
      {preview && (
        <>
          <SectionHeader title="Preview" subtitle={preview.caption} />
          <HandPreview preview={preview.hand} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choiceRow: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  choiceLabel: { minWidth: 104 },
  choice: { flexGrow: 1, flexBasis: 184, maxWidth: 280 },
});
