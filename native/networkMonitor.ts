import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {NetworkType} from '../domain/device';
import type {NetworkMonitor} from '../services/device';

const getNetworkType = (state: NetInfoState): NetworkType => {
  if (!state.isConnected) {
    return 'none';
  }
  const isLocalNetwork = state.type === 'wifi' || state.type === 'ethernet';
  return isLocalNetwork && !state.details.isConnectionExpensive
    ? 'wifi'
    : 'cellular';
};

export const createNetworkMonitor = (): NetworkMonitor => {
  // By default NetInfo polls a remote URL from its first use on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    addChangeListener: listener =>
      NetInfo.addEventListener(state => listener(getNetworkType(state))),
  };
};
