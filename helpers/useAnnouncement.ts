import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has VoiceOver or TalkBack speak `text` whenever it changes. */
export const useAnnouncement = (text: string | undefined): void => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
