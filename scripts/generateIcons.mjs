import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {
  ANDROID_LEGACY_ICON_SVG,
  CLOSE_ICON_SVG,
  IOS_APP_ICON_SVG,
  LAUNCH_IMAGE_SVG,
} from './icons/artwork.mjs';
import {encodeOpaquePng} from './icons/encodeOpaquePng.mjs';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const IOS_ASSET_CATALOG = 'ios/Peekahoo/Images.xcassets';

const CLOSE_ICON_SIZE_PT = 24;
const LAUNCH_IMAGE_SIZE_PT = 160;
const IOS_APP_ICON_SIZE_PX = 1024;
const ANDROID_ICON_SIZE_DP = 48;

const SCALE_BY_SUFFIX = {'': 1, '@2x': 2, '@3x': 3};
const SCALE_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const renderSvg = (svg, widthPx) =>
  new Resvg(svg, {
    fitTo: {mode: 'width', value: widthPx},
    font: {loadSystemFonts: false},
  }).render();

const writeImage = (relativePath, png) => {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, png);
};

for (const [suffix, scale] of Object.entries(SCALE_BY_SUFFIX)) {
  writeImage(
    `assets/icons/close${suffix}.png`,
    renderSvg(CLOSE_ICON_SVG, CLOSE_ICON_SIZE_PT * scale).asPng(),
  );
  writeImage(
    `${IOS_ASSET_CATALOG}/LaunchOwl.imageset/LaunchOwl${suffix}.png`,
    renderSvg(LAUNCH_IMAGE_SVG, LAUNCH_IMAGE_SIZE_PT * scale).asPng(),
  );
}

writeImage(
  `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
  encodeOpaquePng(renderSvg(IOS_APP_ICON_SVG, IOS_APP_ICON_SIZE_PX)),
);

for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
  writeImage(
    `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    renderSvg(ANDROID_LEGACY_ICON_SVG, ANDROID_ICON_SIZE_DP * scale).asPng(),
  );
}
