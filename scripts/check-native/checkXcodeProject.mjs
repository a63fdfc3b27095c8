import {existsSync} from 'node:fs';
import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {IOS_DIRECTORY, listFiles, readText} from './files.mjs';

const PROJECT_PATH = `${IOS_DIRECTORY}/Peekahoo.xcodeproj/project.pbxproj`;

// Xcode's ids are hexadecimal; those of @bacons/xcode also contain X.
const OBJECT_ID = /^[0-9A-FX]{24}$/;

const findObjectIds = value => {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).flatMap(findObjectIds);
  }
  return OBJECT_ID.test(value) ? [value] : [];
};

/** `[id, path]` for each file reference at or below the object `id`. */
const resolveFilePaths = (objects, id, parentDirectory) => {
  const {children, sourceTree, path: relativePath = ''} = objects[id];
  const baseDirectory =
    sourceTree === 'SOURCE_ROOT' ? IOS_DIRECTORY : parentDirectory;
  const objectPath = path.posix.join(baseDirectory, relativePath);
  return children
    ? children.flatMap(childId =>
        resolveFilePaths(objects, childId, objectPath),
      )
    : [[id, objectPath]];
};

const listBuildPhasePaths = ({objects, rootObject}, phaseType) => {
  const pathsById = new Map(
    resolveFilePaths(objects, objects[rootObject].mainGroup, IOS_DIRECTORY),
  );
  const appTarget = Object.values(objects).find(
    ({productType}) => productType === 'com.apple.product-type.application',
  );
  const fileIds = appTarget.buildPhases
    .filter(phaseId => objects[phaseId].isa === phaseType)
    .flatMap(phaseId => objects[phaseId].files)
    .map(buildFileId => objects[buildFileId].fileRef);

  // A localized resource is a variant group with one child per language.
  return fileIds
    .flatMap(fileId => objects[fileId].children ?? [fileId])
    .map(fileId => pathsById.get(fileId) ?? objects[fileId].path);
};

export const checkXcodeProject = () => {
  const project = parse(readText(PROJECT_PATH));

  const danglingIds = findObjectIds(project).filter(id => !project.objects[id]);
  if (danglingIds.length > 0) {
    return [...new Set(danglingIds)].map(
      id => `${PROJECT_PATH}: dangling reference ${id}`,
    );
  }

  const sourcePaths = listBuildPhasePaths(project, 'PBXSourcesBuildPhase');
  const resourcePaths = listBuildPhasePaths(project, 'PBXResourcesBuildPhase');
  return [
    ...[...sourcePaths, ...resourcePaths]
      .filter(filePath => !existsSync(filePath))
      .map(filePath => `${filePath}: is in a build phase but does not exist`),
    ...listFiles(IOS_DIRECTORY, /\.(m|mm|swift)$/)
      .filter(filePath => !sourcePaths.includes(filePath))
      .map(
        filePath =>
          `${filePath}: is not in the app target's Sources build phase`,
      ),
  ];
};
