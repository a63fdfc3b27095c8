import path from 'node:path';
import {listFiles, readJson} from './files.mjs';

export const readCodegenConfig = () => readJson('package.json').codegenConfig;

export const listModuleNames = () =>
  listFiles(readCodegenConfig().jsSrcsDir, /^Native\w+\.ts$/).map(specPath =>
    path.basename(specPath, '.ts'),
  );
