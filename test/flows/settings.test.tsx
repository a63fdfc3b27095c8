import {fireEvent} from '@testing-library/react-native';
import {PRESETS} from '../../dev/presets';
import {
  hasText,
  openParentArea,
  pressButton,
  pressByRole,
} from '../support/actions';
import {getVisibleScreen, launchApp, performAction} from '../support/app';

const toggleSwitch = title => pressByRole('switch', new RegExp(`^${title}`));

const changeValue = (label, ...values) =>
  performAction(() =>
    fireEvent(
      getVisibleScreen().getByLabelText(label),
      'valueChange',
      ...values,
    ),
  );

const getStateAfterRestart = async (rowTitle, changeSetting) => {
  const app = await launchApp(PRESETS.plus);
  await openParentArea(rowTitle);
  await changeSetting();
  return (await app.restartApp()).store.getState();
};

test.each([
  [{filter: 'photo'}, 'Viewing', () => pressByRole('radio', 'Photos')],
  [{showThumbnails: false}, 'Viewing', () => toggleSwitch('Thumbnails')],
  [{quietMode: true}, 'Viewing', () => toggleSwitch('Quiet mode')],
  [{photoFit: 'fill'}, 'Viewing', () => pressByRole('radio', 'Fill screen')],
  [{background: 'ambient'}, 'Viewing', () => pressByRole('radio', 'Ambient')],
  [{startMuted: true}, 'Viewing', () => toggleSwitch('Start videos muted')],
  [
    {slideshowEnabled: true},
    'Viewing',
    () => toggleSwitch('Play automatically'),
  ],
  [
    {slideshowIntervalSec: 60},
    'Viewing',
    () => changeValue('Interval', 60, 57),
  ],
  [{slideshowRandom: true}, 'Viewing', () => toggleSwitch('Random order')],
  [{sessionLimitMin: 15}, 'Timers', () => toggleSwitch('Time limit')],
  [{sleepTimerMin: 30}, 'Timers', () => toggleSwitch('Sleep timer')],
])(
  'the profile value %j set in %s survives a restart',
  async (expectedValues, rowTitle, changeSetting) => {
    expect(
      (await getStateAfterRestart(rowTitle, changeSetting)).profiles[0],
    ).toMatchObject(expectedValues);
  },
);

test.each([
  [{cloudDownload: 'off'}, 'Media sources', () => pressByRole('radio', 'Off')],
  [{holdSeconds: 10}, 'Security', () => changeValue('Hold duration', 10)],
  [{holdSeconds: 2}, 'Security', () => pressButton('Decrease Hold duration')],
  [{language: 'de'}, 'Language', () => pressByRole('radio', 'Deutsch')],
])(
  'the app setting %j set in %s survives a restart',
  async (expectedValues, rowTitle, changeSetting) => {
    expect(
      (await getStateAfterRestart(rowTitle, changeSetting)).settings,
    ).toMatchObject(expectedValues);
  },
);

test.each([
  ['Decrease Time limit', {sessionLimitMin: 1}],
  ['Increase Time limit', {sessionLimitMin: 60}],
  ['Decrease Sleep timer', {sleepTimerMin: 5}],
  ['Increase Sleep timer', {sleepTimerMin: 120}],
])('%s is disabled at %j', async (name, defaultProfile) => {
  await launchApp({...PRESETS.plus, defaultProfile});
  await openParentArea('Timers');

  expect(getVisibleScreen().getByRole('button', {name})).toBeDisabled();
});

test('the profile switcher selects which profile is edited', async () => {
  const {store} = await launchApp(PRESETS.family);
  await openParentArea('Viewing');
  await pressByRole('radio', 'Jonas');
  await toggleSwitch('Quiet mode');

  expect(
    store.getState().profiles.filter(profile => profile.quietMode),
  ).toMatchObject([{name: 'Jonas'}]);
});

test('without cloud assets, Media sources says that only stored photos appear', async () => {
  await launchApp({mediaLibrary: {supportsCloudAssets: false}});
  await openParentArea('Media sources');

  expect(hasText('Only photos stored on this phone appear')).toBe(true);
  expect(hasText('Cloud download')).toBe(false);
});
