import {ANDROID_SOURCE_DIRECTORY, listFiles, readCode} from './files.mjs';
import {runCodegen} from './runCodegen.mjs';
import {listModuleNames} from './specs.mjs';

const KOTLIN_PRIMITIVES = {boolean: 'Boolean', double: 'Double', void: 'Unit'};

const convertJavaType = javaType => KOTLIN_PRIMITIVES[javaType] ?? javaType;

const formatSignature = (name, parameterTypes, returnType) =>
  `${name}(${parameterTypes.join(', ')}): ${returnType}`;

/** The abstract methods of a generated Java spec, as Kotlin signatures. */
const parseSpecSignatures = javaCode =>
  [
    ...javaCode.matchAll(
      /public abstract (?:@Nullable )?(\w+) (\w+)\((.*)\);/g,
    ),
  ].map(([, returnType, name, parameters]) => {
    const parameterTypes = [
      ...parameters.matchAll(/(@Nullable )?(\w+) \w+/g),
    ].map(
      ([, nullable, type]) => convertJavaType(type) + (nullable ? '?' : ''),
    );
    return formatSignature(name, parameterTypes, convertJavaType(returnType));
  });

const parseOverrideSignatures = kotlinCode =>
  [...kotlinCode.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g)].map(
    ([, name, parameters, returnType = 'Unit']) => {
      const parameterTypes = [...parameters.matchAll(/: (\w+\??)/g)].map(
        ([, type]) => type,
      );
      return formatSignature(name, parameterTypes, returnType);
    },
  );

const checkModule = (specName, generatedDirectory) => {
  const sourcePaths = listFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/);
  const findSource = text =>
    sourcePaths.find(sourcePath => readCode(sourcePath).includes(text));

  const modulePath = findSource(`${specName}(`);
  if (!modulePath) {
    return [`no Kotlin class extends ${specName}`];
  }

  const [specPath] = listFiles(
    generatedDirectory,
    new RegExp(`^${specName}\\.java$`),
  );
  const overrides = parseOverrideSignatures(readCode(modulePath));
  const errors = parseSpecSignatures(readCode(specPath))
    .filter(signature => !overrides.includes(signature))
    .map(signature => `${modulePath}: does not override ${signature}`);
  if (!findSource(`${specName}.NAME`)) {
    errors.push(`no React package registers ${specName}.NAME`);
  }
  return errors;
};

export const checkAndroidModules = () => {
  const generatedDirectory = runCodegen('android');
  return listModuleNames().flatMap(moduleName =>
    checkModule(`${moduleName}Spec`, generatedDirectory),
  );
};
