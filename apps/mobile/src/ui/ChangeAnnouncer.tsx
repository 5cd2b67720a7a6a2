import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak text whenever it changes after the first render, unless it is null. */
export function ChangeAnnouncer({ text }: { text: string | null }): null {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== null && text !== previousText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [text]);
  return null;
}
