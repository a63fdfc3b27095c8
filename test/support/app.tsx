import {act, render, screen, within} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {createFakeServices} from '../../dev/fakeDevice';
import {createOnboardedDevice} from '../../dev/presets';
import {createNavigator} from '../../native/navigation/navigator';
import {startApp} from '../../navigation/startApp';
import {DEFAULT_ASSETS} from '../fixtures/assets';

/** Runs timers and promises for `durationMs`, tick by tick. */
export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `action`, then the renders, navigation and storage writes that it causes. */
export const performAction = async action => {
  await act(async () => {
    action();
  });
  await advanceTime(20);
};

/** Queries limited to the screen on top. */
export const getVisibleScreen = () =>
  within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

export const getScreenName = () =>
  getVisibleScreen()
    .getByTestId(/^screen-/)
    .props.testID.replace('screen-', '');

/** The navigation mock keeps its layout in module state. */
const resetLayout = () => {
  Navigation.registerComponent('LaunchScreen', () => () => null);
  return Navigation.setRoot({root: {component: {name: 'LaunchScreen'}}});
};

/** Ends the process without any lifecycle event, as a force-quit does. */
export const terminateApp = async () => {
  screen.unmount();
  // clearAllTimers also rewinds the fake date.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  await resetLayout();
};

/** Starts the app on `device` through the phone's `Navigator`. */
export const launchOnDevice = async (
  device,
  assets = DEFAULT_ASSETS,
  serviceOverrides = {},
) => {
  const services = {...createFakeServices(device, assets), ...serviceOverrides};
  let store;
  render(
    <ApplicationMock
      entryPoint={() => {
        store = startApp({...services, navigator: createNavigator()});
      }}
    />,
  );
  await advanceTime(20);

  return {
    ...services,
    device,
    store,
    /** `whileTerminated` runs between the force-quit and the new launch. */
    restartApp: async (whileTerminated = () => {}) => {
      await terminateApp();
      whileTerminated(createFakeServices(device, assets));
      return launchOnDevice(device, assets, serviceOverrides);
    },
  };
};

/** Starts an onboarded app; see `Preset`. */
export const launchApp = (preset = {}, assets = DEFAULT_ASSETS) =>
  launchOnDevice(createOnboardedDevice(preset), assets);

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  await resetLayout();
});
