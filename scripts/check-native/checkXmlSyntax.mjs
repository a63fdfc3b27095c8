import path from 'node:path';
import {validateXML} from 'xmllint-wasm';
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_DIRECTORY,
  listFiles,
  readText,
} from './files.mjs';

const XML_FILE_NAME =
  /\.(xml|plist|storyboard|entitlements|xcprivacy|xcscheme|xcworkspacedata)$/;

/** Returns xmllint's diagnostics. It reports an undeclared namespace prefix without failing. */
const runXmllint = async filePath => {
  try {
    const {rawOutput} = await validateXML({
      xml: {fileName: path.basename(filePath), contents: readText(filePath)},
      normalization: 'format',
    });
    return rawOutput.trim();
  } catch (error) {
    return error.message.trim();
  }
};

export const checkXmlSyntax = async () => {
  const errors = [];
  for (const directory of [ANDROID_SOURCE_DIRECTORY, IOS_DIRECTORY]) {
    for (const filePath of listFiles(directory, XML_FILE_NAME)) {
      const diagnostics = await runXmllint(filePath);
      if (diagnostics) {
        errors.push(`${filePath}: ${diagnostics}`);
      }
    }
  }
  return errors;
};
