import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader say `text` when the calling screen gains focus, and when `text` changes while it has
 * focus. Each screen in the stack renders the same notices, so unfocused screens announce nothing.
 */
export function useAnnouncement(text) {
  useFocusEffect(
    useCallback(() => {
      AccessibilityInfo.announceForAccessibility(text);
    }, [text]),
  );
}
