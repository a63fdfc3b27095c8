import type {GateIntent} from '../domain/gate';
import type {ModalScreenName, RootScreenName} from '../services/navigator';
import {selectSession} from '../store/checkpoint';
import {selectPermissionStatus} from '../store/device';
import {selectGate} from '../store/gate';
import type {StoreState} from '../store/rootReducer';
import {selectAppSettings} from '../store/settings';
import {selectLoadStatus} from '../store/storage';

/** An intent without a screen of its own keeps the gate visible while it runs. */
const SCREEN_BY_INTENT: Record<GateIntent['type'], ModalScreenName> = {
  openParentArea: 'ParentArea',
  exitViewer: 'ParentArea',
  extendSession: 'ExtensionPicker',
  reviewPlusEnd: 'PlusEnded',
  resetData: 'DataReset',
  openProfile: 'PinGate',
  requestFullAccess: 'PinGate',
  changeLimitedSelection: 'PinGate',
};

/** Null while stored data is loading; the launch screen stays visible. */
export const selectRootScreen = (state: StoreState): RootScreenName | null => {
  const loadStatus = selectLoadStatus(state);
  if (loadStatus !== 'ready') {
    return loadStatus === 'loading' ? null : 'Recovery';
  }
  const {onboarded, isLimitedAccessConfirmed} = selectAppSettings(state);
  if (!onboarded) {
    return 'Onboarding';
  }
  if (selectSession(state) !== null) {
    return 'Viewer';
  }
  const permissionStatus = selectPermissionStatus(state);
  const isAccessSettled =
    permissionStatus === 'granted' ||
    (permissionStatus === 'limited' && isLimitedAccessConfirmed);

  return isAccessSettled ? 'Home' : 'Permission';
};

export const selectModalScreen = (
  state: StoreState,
): ModalScreenName | null => {
  const gate = selectGate(state);
  if (gate === null) {
    return null;
  }
  return gate.isPassed ? SCREEN_BY_INTENT[gate.intent.type] : 'PinGate';
};
