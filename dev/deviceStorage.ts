import {DEVICE_STORAGE_KEY, type FakeDevice} from './fakeDevice';
import {createFreshDevice, createOnboardedDevice, PRESETS} from './presets';

const SAVE_INTERVAL_MS = 250;

const createPresetDevice = (presetName: string | null) => {
  const preset = new Map(Object.entries(PRESETS)).get(presetName ?? '');
  const device = preset ? createOnboardedDevice(preset) : createFreshDevice();
  device.system.languageTag = navigator.language;
  return device;
};

/** `?preset=<name>` replaces the stored device once; an unknown name is a fresh install. */
const readDevice = (): FakeDevice => {
  const url = new URL(location.href);
  const presetName = url.searchParams.get('preset');
  const json = localStorage.getItem(DEVICE_STORAGE_KEY);
  if (presetName === null && json !== null) {
    return JSON.parse(json);
  }
  url.searchParams.delete('preset');
  history.replaceState(null, '', url);
  return createPresetDevice(presetName);
};

/** Loads the device and keeps saving it, so that a page reload is an app restart. */
export const openStoredDevice = (): FakeDevice => {
  const device = readDevice();
  let savedJson = '';

  const saveChanges = () => {
    const json = JSON.stringify(device);
    if (json !== savedJson) {
      savedJson = json;
      localStorage.setItem(DEVICE_STORAGE_KEY, json);
    }
  };
  setInterval(saveChanges, SAVE_INTERVAL_MS);
  window.addEventListener('pagehide', saveChanges);
  return device;
};
