import {statSync} from 'node:fs';
import path from 'node:path';
import {buildReleaseBundle} from './buildReleaseBundle.mjs';
import {readJson} from './files.mjs';

const FORBIDDEN_DIRECTORIES = ['dev', 'test'];

export const checkReleaseBundle = platform => {
  const {sourceMapPath, bytecodePath} = buildReleaseBundle(platform);

  const {size} = statSync(bytecodePath);
  const sizeMb = (size / 1_000_000).toFixed(2);
  console.log(`INFO ${platform} Hermes bytecode: ${sizeMb} MB (${size} bytes)`);

  return readJson(sourceMapPath)
    .sources.map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath =>
      FORBIDDEN_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
    )
    .map(sourcePath => `${sourcePath}: is in the ${platform} release bundle`);
};
