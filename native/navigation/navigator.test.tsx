import {render} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {FIXED_COLORS, THEME_COLORS} from '../../helpers/theme';
import type {ScreenOptions} from '../../services/navigator';
import {COMMAND_TIMEOUT_MS} from './commandQueue';
import {createNavigator} from './navigator';

jest.mock('react-native-navigation', () => {
  const events = {registerAppLaunchedListener: jest.fn()};
  return {
    OptionsModalPresentationStyle: {fullScreen: 'fullScreen'},
    Navigation: {
      events: () => events,
      dismissAllModals: jest.fn(),
      mergeOptions: jest.fn(),
      pop: jest.fn(),
      push: jest.fn(),
      registerComponent: jest.fn(),
      setDefaultOptions: jest.fn(),
      setRoot: jest.fn(),
      setStackRoot: jest.fn(),
      showModal: jest.fn(),
    },
  };
});

const COMMAND_NAMES = [
  'dismissAllModals',
  'pop',
  'push',
  'setRoot',
  'setStackRoot',
  'showModal',
] as const;

const PUSHED_SCREEN_OPTIONS: ScreenOptions = {
  backgroundColor: THEME_COLORS.light.background,
  statusBar: 'light',
  topBar: {title: 'Timers', button: {type: 'back', label: 'Back'}},
};

const navigation = jest.mocked(Navigation);

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const createPendingPromise = () => new Promise<string>(() => {});

/** The names of the commands that reached the library, in call order. */
const getSentCommands = () =>
  COMMAND_NAMES.flatMap(name =>
    navigation[name].mock.invocationCallOrder.map(order => ({name, order})),
  )
    .sort((first, second) => first.order - second.order)
    .map(({name}) => name);

const emitAppLaunched = () =>
  jest
    .mocked(Navigation.events().registerAppLaunchedListener)
    .mock.lastCall?.[0]();

const createNavigatorWithModal = async () => {
  const navigator = createNavigator();
  navigator.addLaunchListener(() => navigator.setRoot('Home'));
  emitAppLaunched();
  navigator.setModal('ParentArea');
  await flushPromises();
  COMMAND_NAMES.forEach(name => navigation[name].mockClear());
  return navigator;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  COMMAND_NAMES.forEach(name =>
    navigation[name].mockReset().mockResolvedValue(''),
  );
});

describe('command order', () => {
  test('a command waits until the previous one has settled', async () => {
    const navigator = await createNavigatorWithModal();
    navigation.push.mockImplementation(createPendingPromise);

    navigator.pushScreen('Timers', {});
    navigator.setModal(null);
    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS - 1);

    expect(getSentCommands()).toEqual(['push']);
  });

  test('commands run in call order', async () => {
    const navigator = createNavigator();

    navigator.setRoot('Home');
    navigator.setModal('PinGate');
    navigator.setModal('ParentArea');
    navigator.pushScreen('Timers', {});
    navigator.popScreen();
    navigator.setModal(null);
    await flushPromises();

    expect(getSentCommands()).toEqual([
      'setRoot',
      'showModal',
      'setStackRoot',
      'push',
      'pop',
      'dismissAllModals',
    ]);
  });

  test('setRoot dismisses an open modal first', async () => {
    const navigator = await createNavigatorWithModal();

    navigator.setRoot('Viewer');
    await flushPromises();

    expect(getSentCommands()).toEqual(['dismissAllModals', 'setRoot']);
  });

  test('push and pop have no effect after a queued dismissal', async () => {
    const navigator = await createNavigatorWithModal();

    navigator.setModal(null);
    navigator.pushScreen('Timers', {});
    navigator.popScreen();
    await flushPromises();

    expect(getSentCommands()).toEqual(['dismissAllModals']);
  });
});

describe('pushScreen', () => {
  test('a second push is ignored while the first is pending', async () => {
    const navigator = await createNavigatorWithModal();

    navigator.pushScreen('Timers', {});
    navigator.pushScreen('Timers', {});
    await flushPromises();

    expect(getSentCommands()).toEqual(['push']);
  });

  test.each([
    ['resolved', () => Promise.resolve('')],
    ['rejected', () => Promise.reject(new Error('Stack not found'))],
    ['timed out', createPendingPromise],
  ])('a second push runs after the first has %s', async (_outcome, push) => {
    const navigator = await createNavigatorWithModal();
    navigation.push.mockImplementationOnce(push);
    navigator.pushScreen('Timers', {});
    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);

    navigator.pushScreen('Plus', {});
    await flushPromises();

    expect(getSentCommands()).toEqual(['push', 'push']);
  });
});

describe('failed commands', () => {
  test('the modal is dismissed after a rejected command', async () => {
    const navigator = await createNavigatorWithModal();
    navigation.pop.mockRejectedValue(new Error('Nothing to pop'));

    navigator.popScreen();
    navigator.setModal(null);
    await flushPromises();

    expect(getSentCommands()).toEqual(['pop', 'dismissAllModals']);
  });

  test('the modal is dismissed after a command that never settles', async () => {
    const navigator = await createNavigatorWithModal();
    navigation.push.mockImplementation(createPendingPromise);

    navigator.pushScreen('Timers', {});
    navigator.setModal(null);
    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);

    expect(getSentCommands()).toEqual(['push', 'dismissAllModals']);
  });

  test('a dismissal that never settles is sent again', async () => {
    const navigator = await createNavigatorWithModal();
    navigation.dismissAllModals.mockImplementationOnce(createPendingPromise);

    navigator.setModal(null);
    await jest.runAllTimersAsync();

    expect(navigation.dismissAllModals).toHaveBeenCalledTimes(2);
  });

  test('the root is set even when every dismissal rejects', async () => {
    const navigator = await createNavigatorWithModal();
    navigation.dismissAllModals.mockRejectedValue(new Error('No activity'));

    navigator.setRoot('Viewer');
    await flushPromises();

    expect(navigation.setRoot).toHaveBeenCalledTimes(1);
  });
});

describe('a new Android activity', () => {
  const createStalledNavigator = async () => {
    const navigator = await createNavigatorWithModal();
    navigation.push.mockImplementationOnce(createPendingPromise);
    navigator.pushScreen('Timers', {});
    await flushPromises();
    navigation.push.mockClear();
    return navigator;
  };

  test('its root does not wait for a command of the previous activity', async () => {
    await createStalledNavigator();

    emitAppLaunched();
    await flushPromises();

    expect(getSentCommands()).toEqual(['setRoot']);
  });

  test('it receives no command that was queued for the previous activity', async () => {
    const navigator = await createStalledNavigator();
    navigator.setModal(null);

    emitAppLaunched();
    await jest.runAllTimersAsync();

    expect(getSentCommands()).toEqual(['setRoot']);
  });

  test('it gets a new modal stack that accepts a push', async () => {
    const navigator = await createStalledNavigator();

    emitAppLaunched();
    navigator.setModal('ParentArea');
    navigator.pushScreen('Timers', {});
    await flushPromises();

    expect(getSentCommands()).toEqual(['setRoot', 'showModal', 'push']);
  });
});

describe('options', () => {
  test('the viewer is black and immersive before it mounts', async () => {
    createNavigator().setRoot('Viewer');
    await flushPromises();

    const layout = navigation.setRoot.mock.lastCall?.[0].root;
    expect(layout?.component?.options).toMatchObject({
      layout: {componentBackgroundColor: FIXED_COLORS.black},
      statusBar: {visible: false},
      navigationBar: {visible: false},
    });
  });

  test('a modal above the viewer is dark before it mounts', async () => {
    const navigator = createNavigator();

    navigator.setRoot('Viewer');
    navigator.setModal('PinGate');
    await flushPromises();

    const layout = navigation.showModal.mock.lastCall?.[0].stack?.children?.[0];
    expect(layout?.component?.options?.layout).toMatchObject({
      componentBackgroundColor: THEME_COLORS.dark.background,
    });
  });

  test('a back button update includes its colour', () => {
    createNavigator().setScreenOptions('route-1', PUSHED_SCREEN_OPTIONS);

    expect(navigation.mergeOptions.mock.lastCall?.[1].topBar).toMatchObject({
      backButton: {color: FIXED_COLORS.white, accessibilityLabel: 'Back'},
    });
  });

  test('a mounted screen gets its options again when the window is resized', () => {
    const navigator = createNavigator();
    navigation.registerComponent.mockImplementationOnce(
      (_name, getComponent) => {
        const ScreenRoot = getComponent();
        render(<ScreenRoot componentId="route-1" />);
        return getComponent;
      },
    );
    navigator.registerScreens(['Timers'], () => null);
    navigator.setScreenOptions('route-1', PUSHED_SCREEN_OPTIONS);

    Dimensions.set({window: {width: 844, height: 390, scale: 3, fontScale: 1}});

    const [firstCall, secondCall] = navigation.mergeOptions.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });
});
