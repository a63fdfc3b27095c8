import {readdirSync} from 'node:fs';
import path from 'node:path';
import {createIntl} from 'react-intl';
import {GERMAN_MESSAGES} from './de';

const readMessages = directoryName => {
  const directory = path.join(__dirname, '..', directoryName);
  return readdirSync(directory, {recursive: true})
    .filter(file => path.basename(file) === 'messages.ts')
    .flatMap(file => Object.values(require(path.join(directory, file))))
    .flatMap(Object.values);
};

const ENGLISH_MESSAGES = ['components', 'helpers', 'views'].flatMap(
  readMessages,
);

const findArgumentNames = elements =>
  elements.flatMap(element => {
    const isLiteralOrPound = element.type === 0 || element.value === undefined;
    const branches = Object.values(element.options ?? {});
    return isLiteralOrPound
      ? []
      : [
          element.value,
          ...branches.flatMap(branch => findArgumentNames(branch.value)),
        ];
  });

const {getMessageFormat} = createIntl({locale: 'en'}).formatters;
const getArgumentNames = text =>
  new Set(findArgumentNames(getMessageFormat(text, 'en').getAst()));

test('the German ids equal the English ids', () => {
  expect(Object.keys(GERMAN_MESSAGES).sort()).toEqual(
    ENGLISH_MESSAGES.map(({id}) => id).sort(),
  );
});

test('each German message has the arguments of its English message', () => {
  const getArgumentsById = getText =>
    Object.fromEntries(
      ENGLISH_MESSAGES.map(message => [
        message.id,
        getArgumentNames(getText(message)),
      ]),
    );

  expect(getArgumentsById(({id}) => GERMAN_MESSAGES[id])).toEqual(
    getArgumentsById(message => message.defaultMessage),
  );
});
