import { findLengthError } from '@poker-journal/journal/fieldValidation';
import { normalizeVenueName } from '@poker-journal/journal/venue';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { TextField } from '../../ui/controls/TextField.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard.ts';
import { OptionList, type Option } from '../../ui/sheets/OptionSheet.tsx';
import { SheetRows, TallSheet } from '../../ui/sheets/Sheet.tsx';

interface NameSheetProps {
  title: string;
  fieldLabel: string;
  placeholder: string;
  icon: LucideIcon;
  maxLength: number;
  suggestions: readonly string[];
  selectedName: string;
  onSelect: (name: string) => void;
}

/** Picks a suggested name or takes a new one. Open it with size "tall". */
export function NameSheet({
  title,
  fieldLabel,
  placeholder,
  icon,
  maxLength,
  suggestions,
  selectedName,
  onSelect,
}: NameSheetProps): ReactNode {
  const closeSheet = useClose();
  const [text, setText] = useState('');
  const typedName = text.trim();
  const query = normalizeVenueName(text);
  const error = findLengthError(text, maxLength);
  const isTypedNameValid = typedName !== '' && !error;

  const options: Option<string>[] = suggestions
    .filter((name) => normalizeVenueName(name).includes(query))
    .map((name) => ({ value: name, label: name, icon }));
  // Text that matches a suggestion is only a search query.
  const releaseGuard = useDiscardGuard(typedName !== '' && options.length === 0);
  if (isTypedNameValid && !suggestions.some((name) => normalizeVenueName(name) === query)) {
    const label = `Add “${typedName}”`;
    options.push({ value: typedName, label, icon: Plus, iconColor: 'accentText' });
  }

  function selectName(name: string): void {
    releaseGuard();
    closeSheet();
    onSelect(name);
  }

  return (
    <TallSheet
      title={title}
      toolbar={
        <TextField
          isLabelHidden
          label={fieldLabel}
          placeholder={placeholder}
          autoFocus={suggestions.length === 0}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          value={text}
          error={error?.userMessage}
          onChangeText={setText}
          onSubmitEditing={() => isTypedNameValid && selectName(typedName)}
        />
      }
    >
      <SheetRows>
        <OptionList options={options} selectedValue={selectedName} onSelect={selectName} />
      </SheetRows>
    </TallSheet>
  );
}
