import {useIntl} from 'react-intl';
import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';
import {messages} from '../messages';
import type {Pager} from '../usePager';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Lets a screen reader, which intercepts swipes, change the slide. */
export const PageAdjuster = ({
  pager: {playlist, index, entry, swipe},
}: {
  pager: Pager;
}) => {
  const {formatMessage} = useIntl();

  const handleAction = ({nativeEvent}: AccessibilityActionEvent) => {
    const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (playlist.entries[nextIndex]) {
      swipe.scrollToIndex(nextIndex);
    }
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={formatMessage(messages.slides)}
      aria-valuetext={formatMessage(messages.slide, {
        type: entry?.item.type,
        position: index + 1,
      })}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAction}
      style={StyleSheet.absoluteFill}
    />
  );
};
