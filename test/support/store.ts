import {createFakeServices} from '../../dev/fakeDevice';
import {createOnboardedDevice} from '../../dev/presets';
import {createStore} from '../../store/createStore';
import {STATE_KEY} from '../../store/persistence/storedState';
import {startListeners} from '../../store/thunks/listeners';
import {loadStoredData} from '../../store/thunks/storedData';
import {DEFAULT_ASSETS} from '../fixtures/assets';

export const flushPendingWork = () => jest.advanceTimersByTimeAsync(20);

/** Starts the store without any screen. */
export const launchStoreOnDevice = async device => {
  jest.useFakeTimers({now: Date.now()});
  const services = createFakeServices(device, DEFAULT_ASSETS);
  const store = createStore(services);
  store.dispatch(startListeners());
  await store.dispatch(loadStoredData());
  await flushPendingWork();
  return {...services, device, store};
};

export const launchStore = preset =>
  launchStoreOnDevice(createOnboardedDevice(preset));

export const getStoredState = device =>
  JSON.parse(device.keyValueStorage.items[STATE_KEY]);

/** Makes `object[methodName]` wait, and returns the function that resolves its call. */
export const deferCall = (object, methodName) => {
  let resolveCall;
  jest.spyOn(object, methodName).mockReturnValueOnce(
    new Promise(resolve => {
      resolveCall = resolve;
    }),
  );
  return resolveCall;
};
