// Checks what can be checked of both native projects without their SDKs.
// Nothing here compiles native code. ktlint, in .ci/run, parses the Kotlin sources.

import {mkdirSync, rmSync} from 'node:fs';
import {checkAndroidModules} from './checkAndroidModules.mjs';
import {checkAndroidResources} from './checkAndroidResources.mjs';
import {checkIosModules} from './checkIosModules.mjs';
import {checkObjectiveCSyntax} from './checkObjectiveCSyntax.mjs';
import {checkReleaseBundle} from './checkReleaseBundle.mjs';
import {checkXcodeProject} from './checkXcodeProject.mjs';
import {checkXmlSyntax} from './checkXmlSyntax.mjs';
import {OUTPUT_DIRECTORY} from './files.mjs';

/** Each check returns its error messages. */
const CHECKS = {
  'XML syntax': checkXmlSyntax,
  'Objective-C syntax': checkObjectiveCSyntax,
  'Xcode project': checkXcodeProject,
  'Android resources': checkAndroidResources,
  'Android modules': checkAndroidModules,
  'iOS modules': checkIosModules,
  'Android release bundle': () => checkReleaseBundle('android'),
  'iOS release bundle': () => checkReleaseBundle('ios'),
};

const collectErrors = async runCheck => {
  try {
    return await runCheck();
  } catch (error) {
    return [error.message];
  }
};

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const [checkName, runCheck] of Object.entries(CHECKS)) {
  const errors = await collectErrors(runCheck);
  if (errors.length === 0) {
    console.log(`PASS ${checkName}`);
  } else {
    console.error([`FAIL ${checkName}`, ...errors].join('\n     '));
    process.exitCode = 1;
  }
}
