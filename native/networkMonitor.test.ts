import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createEmitter} from '../services/emitter';
import {createNetworkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

const setUpListener = () => {
  const changes = createEmitter<NetInfoState>();
  netInfo.addEventListener.mockImplementation(changes.addListener);
  const listener = jest.fn();
  const removeListener = createNetworkMonitor().addChangeListener(listener);
  const emitState = (state: object) => changes.emit(state as NetInfoState);
  return {listener, removeListener, emitState};
};

beforeEach(() => jest.clearAllMocks());

describe('safety rule 17: the app makes no request of its own', () => {
  test('createNetworkMonitor turns the reachability probe off before any listener exists', () => {
    createNetworkMonitor();

    const configuration = netInfo.configure.mock.lastCall?.[0];
    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });
});

describe('addChangeListener', () => {
  test.each([
    ['wifi', 'wifi', false],
    ['wifi', 'ethernet', false],
    ['cellular', 'wifi', true],
    ['cellular', 'cellular', true],
    ['cellular', 'cellular', false],
    ['cellular', 'vpn', false],
  ])(
    'addChangeListener reports %s when type is %s and isConnectionExpensive is %s',
    (expected, type, isConnectionExpensive) => {
      const {listener, emitState} = setUpListener();

      emitState({
        type,
        isConnected: true,
        isInternetReachable: false,
        details: {isConnectionExpensive},
      });

      expect(listener).toHaveBeenCalledWith(expected);
    },
  );

  test.each([
    ['none', false],
    ['unknown', null],
  ])('addChangeListener reports none when type is %s', (type, isConnected) => {
    const {listener, emitState} = setUpListener();

    emitState({type, isConnected, details: null});

    expect(listener).toHaveBeenCalledWith('none');
  });

  test('addChangeListener reports nothing after the listener is removed', () => {
    const {listener, removeListener, emitState} = setUpListener();

    removeListener();
    emitState({type: 'none', isConnected: false, details: null});

    expect(listener).not.toHaveBeenCalled();
  });
});
