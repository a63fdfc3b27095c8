import {readFileSync} from 'node:fs';

const ICON_BACKGROUND_COLOR = '#FFE3AD';

const OWL_SVG = readFileSync(
  new URL('../../assets/mascot/owl-awake.svg', import.meta.url),
  'utf8',
);

const createSquareSvg = (size, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${content}</svg>`;

/** Draws the owl, `size` units high, at the centre of a 100-unit square. */
const drawOwl = size => {
  const offset = (100 - size) / 2;
  return `<svg x="${offset}" y="${offset}" width="${size}" height="${size}">${OWL_SVG}</svg>`;
};

export const CLOSE_ICON_SVG = createSquareSvg(
  24,
  '<path d="M5 5l14 14M19 5L5 19" stroke="#FFFFFF" stroke-width="2" stroke-linecap="round"/>',
);

export const LAUNCH_IMAGE_SVG = createSquareSvg(100, drawOwl(100));

/** Fills the square: iOS applies its own corner mask. */
export const IOS_APP_ICON_SVG = createSquareSvg(
  100,
  `<rect width="100" height="100" fill="${ICON_BACKGROUND_COLOR}"/>${drawOwl(80)}`,
);

/** Has its own rounded corners: launchers before API 26 apply no mask. */
export const ANDROID_LEGACY_ICON_SVG = createSquareSvg(
  100,
  `<rect x="4" y="4" width="92" height="92" rx="20" fill="${ICON_BACKGROUND_COLOR}"/>${drawOwl(74)}`,
);
