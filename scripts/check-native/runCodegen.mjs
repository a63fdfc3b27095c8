import {OUTPUT_DIRECTORY} from './files.mjs';
import {runReactNativeCli} from './runCommand.mjs';

const GENERATED_SUBDIRECTORIES = {
  android: 'android/app/build/generated/source/codegen',
  ios: 'build/generated/ios/ReactCodegen',
};

/** Returns the directory of the generated sources. */
export const runCodegen = platform => {
  const outputDirectory = `${OUTPUT_DIRECTORY}/codegen`;
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return `${outputDirectory}/${GENERATED_SUBDIRECTORIES[platform]}`;
};
