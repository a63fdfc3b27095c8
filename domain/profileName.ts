import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

export const MAX_PROFILE_NAME_LENGTH = 20;

export type ProfileNameError = 'empty' | 'tooLong';

/** Counts grapheme clusters, so a composed emoji or accented letter is one character. */
export const getProfileNameLength = (name: string): number =>
  countGraphemes(name.trim());

export const getProfileNameError = (name: string): ProfileNameError | null => {
  const length = getProfileNameLength(name);
  if (length === 0) {
    return 'empty';
  }
  return length > MAX_PROFILE_NAME_LENGTH ? 'tooLong' : null;
};

export const getProfileInitial = (name: string): string => {
  const [firstGrapheme = ''] = splitGraphemes(name.trim().toUpperCase());
  return firstGrapheme;
};
