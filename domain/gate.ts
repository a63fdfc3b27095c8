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
  /** Store sheets, system pickers and biometric prompts that are on screen. */
  systemSheetCount: number;
  /** Set when a system sheet ended while the app was in the background. */
  resumePendingSinceMs: number | null;
}

export const shouldCloseGate = (
  gate: Gate,
  appState: AppState,
  nowMs: number,
): boolean => {
  if (gate.systemSheetCount > 0) {
    return false;
  }
  const timeoutMs = gate.isPassed
    ? PARENT_IDLE_TIMEOUT_MS
    : PIN_ENTRY_TIMEOUT_MS;
  const isIdle = nowMs - gate.lastInputAtMs >= timeoutMs;
  const isResuming =
    gate.resumePendingSinceMs !== null &&
    nowMs - gate.resumePendingSinceMs < RESUME_TIMEOUT_MS;

  return isIdle || (appState === 'background' && !isResuming);
};
