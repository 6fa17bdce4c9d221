import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` each time that it changes after the first render, while `isActive`. */
export function useAnnouncement(text: string | null, isActive = true): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text && isActive && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text, isActive]);
}
