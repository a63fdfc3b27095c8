import {minutesToMilliseconds} from 'date-fns/minutesToMilliseconds';
import type {EffectiveSettings} from './effectiveSettings';

export const SESSION_STATES = ['viewing', 'ending', 'ended'] as const;
export const SESSION_FADE_MS = 5_000;

export interface Session {
  profileId: string;
  startedAt: string;
  settings: EffectiveSettings;
  /** Both deadlines are values of the monotonic clock. */
  limitEndsAtMs: number | null;
  sleepEndsAtMs: number | null;
  state: (typeof SESSION_STATES)[number];
  extensionsGranted: number;
}

export const createSession = (
  identity: Pick<Session, 'profileId' | 'startedAt' | 'settings'>,
  nowMs: number,
): Session => {
  const getEndsAtMs = (durationMin: number | null) =>
    durationMin === null ? null : nowMs + minutesToMilliseconds(durationMin);

  return {
    ...identity,
    limitEndsAtMs: getEndsAtMs(identity.settings.sessionLimitMin),
    sleepEndsAtMs: getEndsAtMs(identity.settings.sleepTimerMin),
    state: 'viewing',
    extensionsGranted: 0,
  };
};

/** The earlier deadline, or null when the session has no timer. */
export const getDeadlineMs = (session: Session): number | null => {
  const deadlines = [session.limitEndsAtMs, session.sleepEndsAtMs].filter(
    deadlineMs => deadlineMs !== null,
  );
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
};

/** Applies `transform` to each deadline that is set. */
export const mapDeadlines = (
  session: Session,
  transform: (deadlineMs: number) => number,
): Session => ({
  ...session,
  limitEndsAtMs:
    session.limitEndsAtMs === null ? null : transform(session.limitEndsAtMs),
  sleepEndsAtMs:
    session.sleepEndsAtMs === null ? null : transform(session.sleepEndsAtMs),
});

/** The state at `nowMs`. The fade is skipped when the viewer is not visible. */
export const getSessionState = (
  session: Session,
  nowMs: number,
  isVisible: boolean,
): Session['state'] => {
  const deadlineMs = getDeadlineMs(session);
  if (session.state === 'ended') {
    return 'ended';
  }
  if (deadlineMs === null || nowMs < deadlineMs) {
    return 'viewing';
  }
  return isVisible && nowMs < deadlineMs + SESSION_FADE_MS ? 'ending' : 'ended';
};

export const applyExtension = (
  session: Session,
  extensionMin: number,
  nowMs: number,
): Session => {
  const extendedUntilMs = nowMs + minutesToMilliseconds(extensionMin);

  return {
    ...mapDeadlines(session, deadlineMs =>
      Math.max(deadlineMs, extendedUntilMs),
    ),
    state: 'viewing',
    extensionsGranted: session.extensionsGranted + 1,
  };
};
