import path from 'node:path';
import {ANDROID_SOURCE_DIRECTORY, listFiles, readText} from './files.mjs';

const XML_REFERENCE = /[">]@(\w+)\/(\w+)/g;
const KOTLIN_REFERENCE = /(?<![\w.])R\.(\w+)\.(\w+)/g;
const VALUE_DEFINITION = /<(\w+) name="(\w+)"/g;
const APPCOMPAT_RESOURCE = /\/abc_/;

/** Resource ids have the form `type/name`. */
const findResourceIds = (filePath, pattern) =>
  [...readText(filePath).matchAll(pattern)].map(
    ([, type, name]) => `${type}/${name}`,
  );

const listDefinedResourceIds = () =>
  listFiles(
    `${ANDROID_SOURCE_DIRECTORY}/main/res`,
    /\.(xml|png|webp)$/,
  ).flatMap(filePath => {
    const {dir, name} = path.parse(filePath);
    const [type] = path.basename(dir).split('-');
    return type === 'values'
      ? findResourceIds(filePath, VALUE_DEFINITION)
      : [`${type}/${name}`];
  });

export const checkAndroidResources = () => {
  const definedIds = listDefinedResourceIds();
  return listFiles(ANDROID_SOURCE_DIRECTORY, /\.(xml|kt)$/).flatMap(filePath =>
    findResourceIds(
      filePath,
      filePath.endsWith('.kt') ? KOTLIN_REFERENCE : XML_REFERENCE,
    )
      .filter(id => !definedIds.includes(id) && !APPCOMPAT_RESOURCE.test(id))
      .map(id => `${filePath}: resource ${id} is not defined`),
  );
};
