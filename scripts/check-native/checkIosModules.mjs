import {IOS_DIRECTORY, listFiles, readCode} from './files.mjs';
import {runCodegen} from './runCodegen.mjs';
import {listModuleNames, readCodegenConfig} from './specs.mjs';

/** The text of every `@<keyword> <name> … @end` block; empty when there is none. */
const extractBlocks = (code, keyword, name) =>
  (code.match(new RegExp(`@${keyword} ${name}\\b[^]*?@end`, 'g')) ?? []).join(
    '\n',
  );

/** The selectors of the instance methods that `code` declares or defines. */
const parseSelectors = code =>
  [...code.matchAll(/^- *\([^)]*\)([^;{]+)/gm)].map(
    ([, declaration]) =>
      declaration.match(/\w+:(?=\s*\()/g)?.join('') ?? declaration.trim(),
  );

const checkModule = (moduleName, className, specHeader, sourceCode) => {
  if (!className) {
    return [`codegenConfig.ios.modulesProvider has no entry for ${moduleName}`];
  }
  const protocol = extractBlocks(specHeader, 'protocol', `${moduleName}Spec`);
  if (!protocol) {
    return [`codegen generated no protocol for ${moduleName}`];
  }
  const implementedSelectors = parseSelectors(
    extractBlocks(sourceCode, 'implementation', className),
  );
  return [...parseSelectors(protocol), 'getTurboModule:']
    .filter(selector => !implementedSelectors.includes(selector))
    .map(selector => `${className} does not implement ${selector}`);
};

const checkClassesExist = (iosConfig, sourceCode) =>
  [
    ...Object.values(iosConfig.modulesProvider),
    ...Object.values(iosConfig.modulesConformingToProtocol).flat(),
  ]
    .filter(
      className => !extractBlocks(sourceCode, 'implementation', className),
    )
    .map(
      className =>
        `codegenConfig names ${className}, which has no @implementation`,
    );

export const checkIosModules = () => {
  const {name, ios} = readCodegenConfig();
  const specHeader = readCode(`${runCodegen('ios')}/${name}/${name}.h`);
  const sourceCode = listFiles(IOS_DIRECTORY, /\.mm?$/)
    .map(readCode)
    .join('\n');

  return [
    ...checkClassesExist(ios, sourceCode),
    ...listModuleNames().flatMap(moduleName =>
      checkModule(
        moduleName,
        ios.modulesProvider[moduleName],
        specHeader,
        sourceCode,
      ),
    ),
  ];
};
