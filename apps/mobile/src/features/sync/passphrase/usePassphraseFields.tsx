import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { IconButton } from '../../../ui/controls/Button.tsx';

interface PassphraseFields {
  /** For each passphrase field of the form. */
  inputProps: Omit<TextInputProps, 'style'>;
  /** Shows or hides the text of all those fields. */
  visibilityButton: ReactNode;
}

export function usePassphraseFields(isPending: boolean): PassphraseFields {
  const [isVisible, setIsVisible] = useState(false);
  return {
    inputProps: {
      secureTextEntry: !isVisible,
      readOnly: isPending,
      // The keyboard of a hidden field. The default one would replace ' with ’ in a visible field.
      keyboardType: 'ascii-capable',
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
    },
    visibilityButton: (
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        label={isVisible ? 'Hide passphrase' : 'Show passphrase'}
        color="textSecondary"
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
