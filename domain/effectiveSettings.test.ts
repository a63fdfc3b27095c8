import {getEffectiveSettings} from './effectiveSettings';
import {buildDefaultProfile} from './profile';

const plusOptions = {
  showThumbnails: false,
  quietMode: true,
  photoFit: 'fill',
  background: 'ambient',
  startMuted: true,
  slideshowEnabled: true,
  slideshowIntervalSec: 9,
  slideshowRandom: true,
  sessionLimitMin: 10,
  sleepTimerMin: 30,
};
const profile = {
  ...buildDefaultProfile(''),
  ...plusOptions,
  sourceMode: 'albums',
  albumIds: ['Zoo'],
  filter: 'video',
};
const settings = {holdSeconds: 8, cloudDownload: 'off'};

test('getEffectiveSettings applies every value with Plus', () => {
  expect(getEffectiveSettings(profile, settings, true)).toEqual({
    ...plusOptions,
    ...settings,
    query: {albumIds: ['Zoo'], assetIds: null, type: 'video'},
  });
});

test('getEffectiveSettings keeps only filter and cloudDownload without Plus', () => {
  expect(getEffectiveSettings(profile, settings, false)).toEqual({
    query: {albumIds: null, assetIds: null, type: 'video'},
    cloudDownload: 'off',
    holdSeconds: 3,
    showThumbnails: true,
    quietMode: false,
    photoFit: 'fit',
    background: 'black',
    startMuted: false,
    slideshowEnabled: false,
    slideshowIntervalSec: 5,
    slideshowRandom: false,
    sessionLimitMin: null,
    sleepTimerMin: null,
  });
});

test('quietMode overrides showThumbnails', () => {
  expect(
    getEffectiveSettings({...profile, showThumbnails: true}, settings, true)
      .showThumbnails,
  ).toBe(false);
});

test('safety rule 1: albums mode without albums selects nothing', () => {
  expect(
    getEffectiveSettings({...profile, albumIds: []}, settings, true).query
      .albumIds,
  ).toEqual([]);
});
