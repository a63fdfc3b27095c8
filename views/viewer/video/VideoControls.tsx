import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {PlayGlyph} from '../../../components/icons/PlayGlyph';
import {FIXED_COLORS} from '../../../helpers/theme';
import {ControlButton} from '../ControlButton';
import {FadeIn} from '../Fade';
import {CONTROL_SIZE, layoutStyles} from '../layout';
import {messages} from '../messages';
import {Scrubber} from './Scrubber';
import type {VideoController} from './useVideoController';

export const VideoControls = ({video}: {video: VideoController}) => {
  const {formatMessage} = useIntl();
  const {isPaused, isMuted} = video;

  return (
    <FadeIn style={[layoutStyles.scrim, styles.bar]}>
      <ControlButton
        label={formatMessage(isPaused ? messages.play : messages.pause)}
        onPress={video.togglePaused}>
        {isPaused ? (
          <PlayGlyph size={26} />
        ) : (
          <Icon name="pause" color="white" size={26} />
        )}
      </ControlButton>
      <Scrubber video={video} />
      <ControlButton
        label={formatMessage(isMuted ? messages.unmute : messages.mute)}
        onPress={video.toggleMuted}>
        <Icon name="sound" color="white" />
        {isMuted && <View style={styles.muteSlash} />}
      </ControlButton>
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CONTROL_SIZE / 2,
  },
  muteSlash: {
    position: 'absolute',
    width: 32,
    height: 2,
    borderRadius: 1,
    backgroundColor: FIXED_COLORS.highlight,
    transform: [{rotate: '45deg'}],
  },
});
