import type {ViewProps} from 'react-native';
import Animated, {css} from 'react-native-reanimated';

export const FADE_MS = 200;

const FADE_IN_KEYFRAMES = css.keyframes({from: {opacity: 0}, to: {opacity: 1}});

interface FadeProps extends ViewProps {
  durationMs?: number;
  delayMs?: number;
}

/** Fades whenever `isVisible` changes. Fades also run under Reduce Motion. */
export const Fade = ({
  isVisible,
  durationMs = FADE_MS,
  delayMs = 0,
  style,
  ...viewProps
}: FadeProps & {isVisible: boolean}) => (
  <Animated.View
    style={[
      style,
      isVisible ? styles.visible : styles.hidden,
      {transitionDuration: durationMs, transitionDelay: delayMs},
    ]}
    {...viewProps}
  />
);

/** Fades in once, on mount. */
export const FadeIn = ({
  durationMs = FADE_MS,
  delayMs = 0,
  style,
  ...viewProps
}: FadeProps) => (
  <Animated.View
    style={[
      style,
      styles.entering,
      {animationDuration: durationMs, animationDelay: delayMs},
    ]}
    {...viewProps}
  />
);

const styles = css.create({
  visible: {opacity: 1, transitionProperty: 'opacity'},
  hidden: {opacity: 0, transitionProperty: 'opacity'},
  entering: {animationName: FADE_IN_KEYFRAMES, animationFillMode: 'backwards'},
});
