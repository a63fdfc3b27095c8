import {fireEvent} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {TEST_PIN} from '../../dev/presets';
import {getVisibleScreen, performAction} from './app';

export const pressElement = element =>
  performAction(() => fireEvent.press(element));

export const pressByRole = (role, name) =>
  pressElement(getVisibleScreen().getByRole(role, {name}));

export const pressButton = name => pressByRole('button', name);

export const pressByTestId = testId =>
  pressElement(getVisibleScreen().getByTestId(testId));

/** Presses the row or tile whose label starts with `title`. */
export const pressRow = title =>
  pressElement(getVisibleScreen().getByLabelText(new RegExp(`^${title}(,|$)`)));

export const pressTopBarBack = () => pressByTestId('top-bar-back');

export const pressTopBarClose = () => pressByTestId('top-bar-close');

export const pressHardwareBack = () =>
  performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const enterPin = async (pin = TEST_PIN) => {
  for (const digit of pin) {
    await pressByTestId(`pin-key-${digit}`);
  }
};

/** Passes the gate from Home, then follows `rowTitles`. */
export const openParentArea = async (...rowTitles) => {
  await pressButton('Parents');
  await enterPin();
  for (const title of rowTitles) {
    await pressRow(title);
  }
};

export const setAppState = (app, appState) =>
  performAction(() => app.appLifecycle.setAppState(appState));

/** Moves both clocks in one step. */
export const advanceClock = (app, durationMs) =>
  performAction(() => app.clock.advanceClock(durationMs));

export const hasText = text =>
  getVisibleScreen().queryAllByText(text).length > 0;

export const enterWrongPins = async attemptCount => {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await enterPin('0000');
  }
};

/** The ids in the visible screen's `<prefix><id>` test ids. */
export const getRenderedIds = prefix =>
  getVisibleScreen()
    .queryAllByTestId(new RegExp(`^${prefix}`))
    .map(element => element.props.testID.slice(prefix.length));

export const getTileLabels = () =>
  getVisibleScreen()
    .getAllByTestId('profile-tile')
    .map(tile => tile.props.accessibilityLabel);
