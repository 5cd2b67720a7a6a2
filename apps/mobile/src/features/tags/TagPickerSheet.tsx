import { TAGS } from '@poker-journal/journal/tags/catalogue';
import { searchTags } from '@poker-journal/journal/tags/search';
import { TAG_CATEGORIES, type Tag } from '@poker-journal/journal/tags/tag';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { memo, useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../ui/controls/Chip.tsx';
import { TextField } from '../../ui/controls/TextField.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { TallSheet } from '../../ui/sheets/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useRecentTags } from './useRecentTags.ts';

interface TagSelection {
  selectedTagIds: readonly number[];
  onPressTag: (tag: Tag) => void;
}

interface TagChipProps extends Pick<TagSelection, 'onPressTag'> {
  tag: Tag;
  isSelected: boolean;
}

const TagChip = memo(function TagChip({ tag, isSelected, onPressTag }: TagChipProps): ReactNode {
  return (
    <Chip
      role="checkbox"
      label={tag.label}
      isSelected={isSelected}
      icon={isSelected ? Check : undefined}
      onPress={() => onPressTag(tag)}
    />
  );
});

interface TagGroupProps extends TagSelection {
  title: string;
  tags: readonly Tag[];
}

function TagGroup({ title, tags, selectedTagIds, onPressTag }: TagGroupProps): ReactNode {
  if (tags.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text role="heading" variant="caption" color="textSecondary">
        {title}
      </Text>
      <ChipGroup>
        {tags.map((tag) => (
          <TagChip
            key={tag.id}
            tag={tag}
            isSelected={selectedTagIds.includes(tag.id)}
            onPressTag={onPressTag}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** The searchable catalogue. Open it with size "tall". */
export function TagPickerSheet({
  title,
  selectedTagIds,
  onPressTag,
}: TagSelection & { title: string }): ReactNode {
  const [query, setQuery] = useState('');
  const matchingTags = searchTags(query);

  // The handler keeps its identity, so that a press renders one TagChip instead of all of them.
  const latestOnPressTag = useRef(onPressTag);
  useLayoutEffect(() => {
    latestOnPressTag.current = onPressTag;
  });
  const handlePressTag = useCallback((tag: Tag) => latestOnPressTag.current(tag), []);
  const selection = { selectedTagIds, onPressTag: handlePressTag };

  // Keeps the first result: a group that grew with each tap would move the chips below it.
  const currentRecentTags = useRecentTags();
  const [recentTags, setRecentTags] = useState(currentRecentTags);
  if (!recentTags && currentRecentTags) setRecentTags(currentRecentTags);

  return (
    <TallSheet
      title={title}
      toolbar={
        <TextField
          isLabelHidden
          label="Search tags"
          placeholder={`Search ${TAGS.length} tags`}
          icon={Search}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {query === '' && <TagGroup {...selection} title="Recent" tags={recentTags ?? []} />}
      {TAG_CATEGORIES.map((category) => (
        <TagGroup
          {...selection}
          key={category}
          title={category}
          tags={matchingTags.filter((tag) => tag.category === category)}
        />
      ))}
      {matchingTags.length === 0 && (
        <EmptyState
          icon={Search}
          title="No tag matches"
          message="Try a feeling or a habit, such as tilt, tired or bluff."
        />
      )}
    </TallSheet>
  );
}

interface TagSelectionSheetProps {
  title: string;
  initialTagIds: readonly number[];
  onChange: (tagIds: number[]) => void;
}

/** Picks the tags of a form, and writes nothing. Open it with size "tall". */
export function TagSelectionSheet({
  title,
  initialTagIds,
  onChange,
}: TagSelectionSheetProps): ReactNode {
  const [tagIds, setTagIds] = useState(initialTagIds);

  function toggleTag({ id }: Tag): void {
    const nextIds = tagIds.includes(id) ? tagIds.filter((tagId) => tagId !== id) : [...tagIds, id];
    setTagIds(nextIds);
    onChange(nextIds);
  }

  return <TagPickerSheet title={title} selectedTagIds={tagIds} onPressTag={toggleTag} />;
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingTop: spacing.xs },
});
