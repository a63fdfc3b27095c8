import {BackHandler} from 'react-native';
import {SCREENS} from '../../navigation/screens';
import {ViewerScreen} from '../../views/viewer/ViewerScreen';
import {
  hasText,
  pressButton,
  pressByTestId,
  pressHardwareBack,
} from '../support/actions';
import {getScreenName, launchApp} from '../support/app';
import {getCurrentAssetId} from '../support/viewer';

describe('a rendering error in the viewer', () => {
  let viewerSpy;
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    viewerSpy = jest.spyOn(SCREENS, 'Viewer').mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
    await launchApp({settings: {hasExitedViewer: true}});
    await pressByTestId('profile-tile');
  });

  afterEach(() => {
    viewerSpy.mockRestore();
    console.error.mockRestore();
  });

  test('shows the recovery screen', () => {
    expect(hasText('Something went wrong')).toBe(true);
  });

  test('still requires the gate', async () => {
    await pressButton('Parents');

    expect(getScreenName()).toBe('PinGate');
  });

  test('still consumes hardware back', async () => {
    jest.spyOn(BackHandler, 'exitApp');
    await pressHardwareBack();

    expect(BackHandler.exitApp).not.toHaveBeenCalled();
  });

  test('"Try again" returns to the session', async () => {
    viewerSpy.mockImplementation(ViewerScreen);
    await pressButton('Try again');

    expect(getCurrentAssetId()).toBe('Zoo/koala.jpg');
  });
});
