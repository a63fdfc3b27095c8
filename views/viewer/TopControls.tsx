import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/icons/Icon';
import {commonMessages} from '../../components/messages';
import {SIZES} from '../../helpers/theme';
import {useRemainingSeconds} from '../../helpers/useRemainingSeconds';
import {ControlButton} from './ControlButton';
import {CORNER_SIZE, layoutStyles} from './layout';
import {messages} from './messages';
import type {Playback} from './usePlayback';

const RemainingTimeBadge = ({deadlineMs}: {deadlineMs: number}) => {
  const {formatMessage} = useIntl();
  const count = Math.ceil(useRemainingSeconds(deadlineMs) / 60);

  return (
    <View
      accessible
      role="timer"
      aria-label={formatMessage(messages.remainingTime, {count})}
      style={[layoutStyles.scrim, styles.badge]}>
      <Icon
        name="hourglass"
        color={count > 1 ? 'white' : 'highlight'}
        size={16}
      />
      <AppText variant="label" color="white">
        {formatMessage(commonMessages.minutesShort, {count})}
      </AppText>
    </View>
  );
};

interface TopControlsProps {
  deadlineMs: number | null;
  slideshow: Playback['slideshow'] | null;
}

export const TopControls = ({deadlineMs, slideshow}: TopControlsProps) => {
  const {formatMessage} = useIntl();
  const {top, left, right} = useSafeAreaInsets();

  return (
    <View style={[styles.row, {top, left, right}]}>
      {deadlineMs !== null && <RemainingTimeBadge deadlineMs={deadlineMs} />}
      {slideshow && (
        <ControlButton
          label={formatMessage(
            slideshow.isPaused
              ? messages.startSlideshow
              : messages.pauseSlideshow,
          )}
          onPress={slideshow.toggleSlideshow}
          style={[layoutStyles.scrim, styles.slideshowButton]}>
          <Icon
            name={slideshow.isPaused ? 'play-square' : 'pause'}
            color="white"
            size={26}
          />
        </ControlButton>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    height: CORNER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: SIZES.tileRadius,
  },
  slideshowButton: {position: 'absolute', right: SIZES.screenMargin},
});
