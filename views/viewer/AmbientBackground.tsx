import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {PlaylistEntry} from '../../domain/playlist';
import {Fade} from './Fade';
import {layoutStyles} from './layout';

// The picture is decoded and blurred at this size, then enlarged by a transform.
const IMAGE_SIZE = 64;
const BLUR_RADIUS = 4;
// Keeps the blur's soft edge off the screen.
const OVERSCAN_FACTOR = 1.25;
const CROSSFADE_MS = 500;

interface AmbientBackgroundProps {
  entries: PlaylistEntry[];
  currentIndex: number;
}

/** The current picture, blurred. Its neighbours are mounted so that they can crossfade. */
export const AmbientBackground = ({
  entries,
  currentIndex,
}: AmbientBackgroundProps) => {
  const {width, height} = useSafeAreaFrame();
  const scale = (OVERSCAN_FACTOR * Math.max(width, height)) / IMAGE_SIZE;
  const nearbyEntries = entries.slice(
    Math.max(0, currentIndex - 1),
    currentIndex + 2,
  );

  return (
    <View style={[layoutStyles.passiveLayer, styles.background]} aria-hidden>
      {nearbyEntries.map(entry => (
        <Fade
          key={entry.sequence}
          isVisible={entry === entries[currentIndex]}
          durationMs={CROSSFADE_MS}
          style={[layoutStyles.passiveLayer, layoutStyles.centered]}>
          <Image
            source={{uri: entry.item.thumbnailUri}}
            blurRadius={BLUR_RADIUS}
            style={[styles.image, {transform: [{scale}]}]}
            accessibilityIgnoresInvertColors
            testID={`ambient-${entry.item.id}`}
          />
        </Fade>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  background: {overflow: 'hidden'},
  image: {width: IMAGE_SIZE, height: IMAGE_SIZE, opacity: 0.6},
});
