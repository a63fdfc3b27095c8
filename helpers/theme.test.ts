import {PROFILE_COLORS} from '../domain/profile';
import {FIXED_COLORS, THEME_COLORS} from './theme';

const getLuminance = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const combineTokens = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );

describe.each(['light', 'dark'])('WCAG AA in the %s theme', themeName => {
  const colors = {...THEME_COLORS[themeName], ...FIXED_COLORS};
  const findPairsBelow = (minRatio, pairs) =>
    pairs.filter(
      ([foreground, background]) =>
        getContrastRatio(colors[foreground], colors[background]) < minRatio,
    );

  test('text has a contrast ratio of 4.5', () => {
    const pairs = [
      ...combineTokens(
        ['textPrimary', 'textSecondary'],
        [
          'background',
          'surface',
          'accentContainer',
          'warningContainer',
          'successContainer',
        ],
      ),
      ...combineTokens(
        ['accent', 'danger'],
        ['background', 'surface', 'onAccent'],
      ),
      ...combineTokens(
        ['white', 'onDarkSecondary', 'highlight'],
        ['topBar', 'plusCard'],
      ),
      ['accent', 'accentContainer'],
      ['onPlusBadge', 'plusBadge'],
    ];

    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  test('control outlines have a contrast ratio of 3', () => {
    expect(
      findPairsBelow(3, combineTokens(['outline'], ['surface', 'background'])),
    ).toEqual([]);
  });
});

test.each(PROFILE_COLORS)(
  'a white initial on %s has a contrast ratio of 4.5',
  color => {
    expect(getContrastRatio(FIXED_COLORS.white, color)).toBeGreaterThanOrEqual(
      4.5,
    );
  },
);
