import {
  callDevControl,
  openApp,
  tapButton,
  tapPin,
  updateFakeState,
} from '../support/page';
import {openTouchViewer} from '../support/touch';
import {captureStates} from './capture';

const FIRST_ASSET_ID = 'Holiday/autumn-mountains.jpg';

const openWithoutSlide = async (page, mediaLibrary, parameters) => {
  await openApp(
    page,
    {settings: {hasExitedViewer: true}, mediaLibrary},
    parameters,
  );
  await page.getByTestId('profile-tile').tap();
};

const openCloudItem = (page, networkType, downloadOutcome) =>
  openTouchViewer(page, {}, async () => {
    await callDevControl(page, 'setCloudOnly', FIRST_ASSET_ID);
    await callDevControl(page, 'setNetworkType', networkType);
    await updateFakeState(page, 'mediaLibrary', {
      downloadOutcome,
      delayMs: 29_000,
    });
  });

const openTimeUp = async page => {
  await openTouchViewer(page, {sessionLimitMin: 1});
  await callDevControl(page, 'advanceClock', 65_000);
};

const openExtensionGate = async page => {
  await openTimeUp(page);
  await tapButton(page, 'More time');
};

captureStates({
  'viewer-hint': async page => {
    await openApp(page);
    await page.getByTestId('profile-tile').tap();
  },
  'viewer-photo': page => openTouchViewer(page),
  'viewer-ambient': async page => {
    const touchscreen = await openTouchViewer(page, {
      background: 'ambient',
      sessionLimitMin: 12,
      slideshowEnabled: true,
      slideshowIntervalSec: 60,
    });
    await touchscreen.swipeForward(18);
  },
  'viewer-quiet-fill': page =>
    openTouchViewer(page, {quietMode: true, photoFit: 'fill'}),
  'viewer-video-paused': async page => {
    await openTouchViewer(page, {filter: 'video'});
    await page.getByText('0:02').first().waitFor();
    await page.getByTestId('video-surface').tap();
  },
  'viewer-exit-hold': async page => {
    const touchscreen = await openTouchViewer(page, {}, () =>
      page.clock.install(),
    );
    await touchscreen.pressFinger(0, 50, 50);
    await page.clock.pauseAt(Date.now() + 2_000);
  },
  'viewer-cloud-waiting': page => openCloudItem(page, 'cellular', 'success'),
  'viewer-cloud-downloading': page => openCloudItem(page, 'wifi', 'delay'),
  'viewer-item-failed': page => openCloudItem(page, 'wifi', 'error'),
  'viewer-loading': page =>
    openWithoutSlide(page, {queryOutcome: 'delay', delayMs: 600_000}),
  'viewer-query-failed': page =>
    openWithoutSlide(page, {queryOutcome: 'error'}),
  'viewer-empty': page => openWithoutSlide(page, {}, {itemCount: 0}),
  'viewer-inactive': async page => {
    await openTouchViewer(page);
    await callDevControl(page, 'setAppState', 'inactive');
  },
  'viewer-time-up': openTimeUp,
  'viewer-time-up-gate': openExtensionGate,
  'viewer-time-up-picker': async page => {
    await openExtensionGate(page);
    await tapPin(page);
  },
  'viewer-render-error': async page => {
    await openApp(page);
    await page.evaluate(() => {
      // The first-use hint reads this service, and React logs the error that it throws.
      window.devControls.services.kioskMode = null;
      console.error = () => {};
    });
    await page.getByTestId('profile-tile').tap();
  },
});
