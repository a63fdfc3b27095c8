import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {PRESETS, TEST_PIN} from './presets';

const CLOUD_SAMPLE_IDS = ['Garden/bee-and-blossoms.jpg', 'Zoo/chameleon.jpg'];

type Actions = Record<string, () => void>;

const createActions = <Value extends string>(
  values: Value[],
  onSelect: (value: Value) => void,
): Actions =>
  Object.fromEntries(values.map(value => [value, () => onSelect(value)]));

const DEVICE_GROUPS: Record<string, Actions> = {
  'App state': createActions(['active', 'inactive', 'background'], state =>
    window.devControls.setAppState(state),
  ),
  Clock: {
    '+1 minute': () => window.devControls.advanceClock(millisecondsInMinute),
    '+8 days': () => window.devControls.advanceClock(8 * millisecondsInDay),
    'set back 1 day': () =>
      window.devControls.shiftWallClock(-millisecondsInDay),
  },
  'Photo access': createActions(['granted', 'limited', 'denied'], status =>
    window.devControls.setPermissionStatus(status),
  ),
  Library: {
    'move 2 photos to the cloud': () =>
      CLOUD_SAMPLE_IDS.forEach(window.devControls.setCloudOnly),
    'delete album Zoo': () => window.devControls.removeAlbum('Zoo'),
  },
  Network: createActions(['wifi', 'cellular', 'none'], type =>
    window.devControls.setNetworkType(type),
  ),
  Downloads: createActions(['success', 'delay', 'timeout', 'error'], outcome =>
    window.devControls.setDownloadOutcome(outcome),
  ),
  Store: {
    ...createActions(['ok', 'cancelled', 'pending', 'unavailable'], status =>
      window.devControls.setBillingStatus(status),
    ),
    approve: () => window.devControls.approvePurchase(),
  },
  Platform: {
    ...createActions(['ios', 'android'], platform =>
      window.devControls.setPlatform(platform),
    ),
    'kiosk mode on': () => window.devControls.setKioskActive(true),
    'kiosk mode off': () => window.devControls.setKioskActive(false),
  },
};

interface ControlPanelProps {
  onPresetSelect: (presetName: string) => void;
  onRestart: () => void;
  onRotate: () => void;
}

export const ControlPanel = ({
  onPresetSelect,
  onRestart,
  onRotate,
}: ControlPanelProps) => {
  const groups: Record<string, Actions> = {
    [`Presets (PIN ${TEST_PIN})`]: createActions(
      ['fresh', ...Object.keys(PRESETS)],
      onPresetSelect,
    ),
    Phone: {
      'restart app': onRestart,
      rotate: onRotate,
      'back button': () => window.devControls.pressHardwareBack(),
    },
    ...DEVICE_GROUPS,
  };

  return (
    <aside className="control-panel">
      {Object.entries(groups).map(([title, actions]) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {Object.entries(actions).map(([label, runAction]) => (
            <button key={label} onClick={runAction}>
              {label}
            </button>
          ))}
        </fieldset>
      ))}
    </aside>
  );
};
