import {Image, type ImageProps, StyleSheet} from 'react-native';

type SlideImageProps = Pick<
  ImageProps,
  'resizeMode' | 'onLoad' | 'onError' | 'testID'
> & {uri: string};

/** Fills the slide, so it needs none of the item's dimensions, which can be 0. */
export const SlideImage = ({uri, ...imageProps}: SlideImageProps) => (
  <Image
    source={{uri}}
    resizeMode="contain"
    fadeDuration={0}
    style={StyleSheet.absoluteFill}
    accessibilityIgnoresInvertColors
    {...imageProps}
  />
);
