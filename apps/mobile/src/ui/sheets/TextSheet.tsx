import { useState, type ReactNode } from 'react';
import { Button } from '../controls/Button.tsx';
import { TextField, type TextFieldProps } from '../controls/TextField.tsx';
import { useClose } from '../layout/useClose.ts';
import { useDiscardGuard } from '../layout/useDiscardGuard.ts';
import { useAction } from '../useAction.ts';
import { Sheet } from './Sheet.tsx';

interface TextSheetProps extends Pick<
  TextFieldProps,
  'placeholder' | 'multiline' | 'autoCapitalize'
> {
  /** Also the accessibility label of the field. */
  title: string;
  subtitle?: string;
  initialText: string;
  submitLabel?: string;
  /** Returns the message for invalid text, which blocks submitting. */
  findError?: (text: string) => string | undefined;
  /** Runs before onSubmit. Resolving with false keeps the sheet open. */
  confirmSubmit?: (text: string) => Promise<boolean>;
  /** The sheet closes once the result resolves. A rejection shows its error and keeps the text. */
  onSubmit: (text: string) => unknown;
}

export function TextSheet({
  title,
  subtitle,
  initialText,
  submitLabel = 'Done',
  findError,
  confirmSubmit,
  onSubmit,
  ...fieldProps
}: TextSheetProps): ReactNode {
  const closeSheet = useClose();
  const [text, setText] = useState(initialText);
  const releaseGuard = useDiscardGuard(text !== initialText);
  const submitAction = useAction(async () => {
    if (confirmSubmit && !(await confirmSubmit(text))) return;
    await onSubmit(text);
    releaseGuard();
    closeSheet();
  });
  const error = findError?.(text);

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={
        <Button
          label={submitLabel}
          isDisabled={error !== undefined}
          onPress={submitAction.runOperation}
        />
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        isLabelHidden
        label={title}
        value={text}
        onChangeText={setText}
        error={text === initialText ? undefined : error}
      />
    </Sheet>
  );
}
