import type {AppState} from './device';

const PIN_ENTRY_TIMEOUT_MS = 60_000;
const PARENT_IDLE_TIMEOUT_MS = 120_000;
/** Android delivers a system sheet's result shortly before the app is active again. */
const RESUME_TIMEOUT_MS = 2_000;

/** What the parent asked for; it runs after the gate is passed. */
export type GateIntent =
  | {type: 'openParentArea'}
  | {type: 'exitViewer'}
  | {type: 'extendSession'}
  | {type: 'openProfile'; profileId: string}
  | {type: 'reviewPlusEnd'}
  | {type: 'requestFullAccess'}
  | {type: 'changeLimitedSelection'}
  | {type: 'resetData'};

/** An open gate. Times are values of the monotonic clock. */
export interface Gate {
  intent: GateIntent;
  isPassed: boolean;
  lastInputAtMs: number;
  /** Store sheets, system pickers and biometric prompts that were requested and have not ended. */
  systemSheetCount: number;
  /** The app went to the background since the current system sheet was requested. */
  wasBackgrounded: boolean;
  /** Set when a system sheet ended while the app was in the background. */
  resumePendingSinceMs: number | null;
}

const isIdle = ({isPassed, lastInputAtMs}: Gate, nowMs: number) =>
  nowMs - lastInputAtMs >=
  (isPassed ? PARENT_IDLE_TIMEOUT_MS : PIN_ENTRY_TIMEOUT_MS);

/** Input proves that no system sheet covers the screen, so a slow store call is no exemption. */
export const shouldCloseGateOnInput = (gate: Gate, nowMs: number): boolean =>
  isIdle(gate, nowMs) || (gate.systemSheetCount > 0 && gate.wasBackgrounded);

export const shouldCloseGate = (
  gate: Gate,
  appState: AppState,
  nowMs: number,
): boolean => {
  if (gate.systemSheetCount > 0) {
    return false;
  }
  const isResuming =
    gate.resumePendingSinceMs !== null &&
    nowMs - gate.resumePendingSinceMs < RESUME_TIMEOUT_MS;

  return isIdle(gate, nowMs) || (appState === 'background' && !isResuming);
};
