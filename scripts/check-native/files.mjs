import {readdirSync, readFileSync} from 'node:fs';

// All paths in this directory's modules are relative to the project root, where npm runs scripts.
export const OUTPUT_DIRECTORY = 'build/check-native';
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src';
export const IOS_DIRECTORY = 'ios';

const GENERATED_DIRECTORIES = ['build', 'DerivedData', 'Pods', 'xcuserdata'];

/** Lists the files below `directory` whose name matches `namePattern`. */
export const listFiles = (directory, namePattern) =>
  readdirSync(directory, {withFileTypes: true}).flatMap(entry => {
    const entryPath = `${directory}/${entry.name}`;
    if (!entry.isDirectory()) {
      return namePattern.test(entry.name) ? [entryPath] : [];
    }
    return GENERATED_DIRECTORIES.includes(entry.name)
      ? []
      : listFiles(entryPath, namePattern);
  });

export const readText = filePath => readFileSync(filePath, 'utf8');

export const readJson = filePath => JSON.parse(readText(filePath));

const STRING_OR_COMMENT = /("(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[\s\S]*?\*\//g;

/** Reads a C-style source without its comments, so that commented-out code matches nothing. */
export const readCode = filePath =>
  readText(filePath).replace(STRING_OR_COMMENT, '$1');
