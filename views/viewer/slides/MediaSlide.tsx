import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {FadeIn} from '../Fade';
import {CloudSlide} from './CloudSlide';
import {PhotoSlide} from './PhotoSlide';
import type {SlideProps} from './slideProps';
import {VideoSlide} from './VideoSlide';

const LOCAL_SLIDES = {photo: PhotoSlide, video: VideoSlide};

export const MediaSlide = memo((props: SlideProps) => {
  const {item, playback} = props;
  const Slide = item.isCloudOnly ? CloudSlide : LOCAL_SLIDES[item.type];

  return (
    <FadeIn
      style={styles.slide}
      aria-hidden={playback === null}
      testID={`media-slide-${item.id}`}>
      <Slide {...props} />
    </FadeIn>
  );
});

const styles = StyleSheet.create({slide: {flex: 1, overflow: 'hidden'}});
