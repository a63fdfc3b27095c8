import {ANDROID_SOURCE_DIRECTORY, listFiles, readCode} from './files.mjs';
import {runCodegen} from './runCodegen.mjs';
import {listModuleNames} from './specs.mjs';

const JAVA_METHOD = /public abstract (@Nullable )?(\w+) (\w+)\((.*)\);/g;
const JAVA_PARAMETER = /(@Nullable )?(\w+) \w+/g;
const KOTLIN_OVERRIDE = /override fun (\w+)\(([^)]*)\)(?:: (\w+\??))?/g;
const KOTLIN_PARAMETER = /: (\w+\??)/g;
const KOTLIN_PRIMITIVES = {boolean: 'Boolean', double: 'Double', void: 'Unit'};

const convertJavaType = (javaType, nullableAnnotation) =>
  (KOTLIN_PRIMITIVES[javaType] ?? javaType) + (nullableAnnotation ? '?' : '');

const formatSignature = (name, parameterTypes, returnType) =>
  `${name}(${parameterTypes.join(', ')}): ${returnType}`;

/** The abstract methods of a generated Java spec, as Kotlin signatures. */
const parseSpecSignatures = javaCode =>
  [...javaCode.matchAll(JAVA_METHOD)].map(
    ([, returnAnnotation, returnType, name, parameters]) => {
      const parameterTypes = [...parameters.matchAll(JAVA_PARAMETER)].map(
        ([, annotation, type]) => convertJavaType(type, annotation),
      );
      return formatSignature(
        name,
        parameterTypes,
        convertJavaType(returnType, returnAnnotation),
      );
    },
  );

const parseOverrideSignatures = kotlinCode =>
  [...kotlinCode.matchAll(KOTLIN_OVERRIDE)].map(
    ([, name, parameters, returnType = 'Unit']) => {
      const parameterTypes = [...parameters.matchAll(KOTLIN_PARAMETER)].map(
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
