import {OUTPUT_DIRECTORY} from './files.mjs';
import {runCommand, runReactNativeCli} from './runCommand.mjs';

const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

/** Uses the Metro and hermesc flags of the Gradle and Xcode release builds. */
export const buildReleaseBundle = platform => {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATHS[process.platform], [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return {sourceMapPath, bytecodePath};
};
