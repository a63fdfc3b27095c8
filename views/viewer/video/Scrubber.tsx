import Slider from '@react-native-community/slider';
import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatDuration} from '../../../domain/time';
import {useColors} from '../../../helpers/theme';
import {CONTROL_SIZE} from '../layout';
import {messages} from '../messages';
import type {VideoController} from './useVideoController';

// Larger times would leave no track on a small phone.
const MAX_TIME_FONT_SCALE = 1.3;

const TimeLabel = ({seconds}: {seconds: number}) => (
  <AppText
    variant="badge"
    color="white"
    maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
    {formatDuration(seconds)}
  </AppText>
);

export const Scrubber = ({video}: {video: VideoController}) => {
  const {formatMessage} = useIntl();
  const colors = useColors();
  const {durationSec, addPositionListener, seekToPosition} = video;
  const [positionSec, setPositionSec] = useState(0);
  // Held during a drag, so that playback does not move the thumb under the finger.
  const [dragStartSec, setDragStartSec] = useState<number | null>(null);

  useEffect(() => addPositionListener(setPositionSec), [addPositionListener]);

  return (
    <>
      <TimeLabel seconds={positionSec} />
      <Slider
        accessibilityLabel={formatMessage(messages.scrubber)}
        value={dragStartSec ?? positionSec}
        maximumValue={durationSec || 1}
        disabled={durationSec === 0}
        tapToSeek
        onSlidingStart={() => setDragStartSec(positionSec)}
        onValueChange={seekToPosition}
        onSlidingComplete={() => setDragStartSec(null)}
        minimumTrackTintColor={colors.white}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.white}
        style={styles.slider}
        testID="video-scrubber"
      />
      <TimeLabel seconds={durationSec} />
    </>
  );
};

const styles = StyleSheet.create({
  slider: {flex: 1, height: CONTROL_SIZE, marginHorizontal: 8},
});
