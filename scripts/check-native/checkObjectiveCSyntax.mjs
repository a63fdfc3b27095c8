import {fileURLToPath} from 'node:url';
import {Language, Parser} from 'web-tree-sitter';
import {IOS_DIRECTORY, listFiles, readText} from './files.mjs';

const GRAMMAR_PATH = fileURLToPath(
  import.meta.resolve('tree-sitter-objc/tree-sitter-objc.wasm'),
);

/** The innermost nodes that contain a syntax error or stand for a missing token. */
const findErrorNodes = node => {
  if (!node.hasError) {
    return [];
  }
  const descendants = node.children.flatMap(findErrorNodes);
  return descendants.length > 0 ? descendants : [node];
};

/** The grammar rejects C++, so `.mm` files are not parsed. */
export const checkObjectiveCSyntax = async () => {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(await Language.load(GRAMMAR_PATH));

  return listFiles(IOS_DIRECTORY, /\.m$/).flatMap(sourcePath =>
    findErrorNodes(parser.parse(readText(sourcePath)).rootNode).map(
      ({startPosition: {row, column}}) =>
        `${sourcePath}:${row + 1}:${column + 1}: syntax error`,
    ),
  );
};
