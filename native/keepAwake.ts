import type {KeepAwake} from '../services/device';
import NativeDeviceControl from './specs/NativeDeviceControl';

export const createKeepAwake = (): KeepAwake => ({
  setEnabled: isEnabled => NativeDeviceControl.setKeepAwake(isEnabled),
});
