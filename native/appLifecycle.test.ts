import {AppState, type AppStateStatus} from 'react-native';
import {createEmitter} from '../services/emitter';
import {createAppLifecycle} from './appLifecycle';

const setUpListener = () => {
  const changes = createEmitter<AppStateStatus>();
  jest.mocked(AppState.addEventListener).mockImplementation((_, handler) => ({
    remove: changes.addListener(handler),
  }));
  const listener = jest.fn();
  const removeListener = createAppLifecycle().addChangeListener(listener);
  return {listener, removeListener, emitStatus: changes.emit};
};

describe('getAppState', () => {
  test.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['active', 'unknown'],
    ['active', null],
  ])(
    'getAppState returns %s when currentState is %s',
    (expected, currentState) => {
      Object.assign(AppState, {currentState});

      expect(createAppLifecycle().getAppState()).toBe(expected);
    },
  );
});

describe('addChangeListener', () => {
  test.each([
    ['background', 'background'],
    ['active', 'unknown'],
  ] as const)(
    'addChangeListener reports %s when the status changes to %s',
    (expected, status) => {
      const {listener, emitStatus} = setUpListener();

      emitStatus(status);

      expect(listener).toHaveBeenCalledWith(expected);
    },
  );

  test('addChangeListener reports nothing after the listener is removed', () => {
    const {listener, removeListener, emitStatus} = setUpListener();

    removeListener();
    emitStatus('background');

    expect(listener).not.toHaveBeenCalled();
  });
});
