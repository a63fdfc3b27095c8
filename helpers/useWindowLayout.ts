import {useWindowDimensions} from 'react-native';

const MAX_PHONE_LANDSCAPE_HEIGHT = 500;
const MAX_SHORT_HEIGHT = 740;

export const useWindowLayout = () => {
  const {width, height} = useWindowDimensions();

  return {
    width,
    height,
    isPhoneLandscape: width > height && height <= MAX_PHONE_LANDSCAPE_HEIGHT,
    /** A small phone, or any phone in landscape. */
    isShort: height <= MAX_SHORT_HEIGHT,
  };
};
