import {addHours} from 'date-fns/addHours';
import {millisecondsInDay} from 'date-fns/constants';
import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';
import {isBefore} from 'date-fns/isBefore';

export const TRIAL_DAYS = 7;

export interface Entitlement {
  plusPurchased: boolean;
  purchaseToken: string | null;
  trialStartedAt: string | null;
  trialUsed: boolean;
}

/**
 * Remaining days, rounded up. Returns 0 when the trial has not started, has
 * elapsed, or the wall clock is before `trialStartedAt`.
 */
export const getTrialDaysLeft = (
  trialStartedAt: string | null,
  wallTimeMs: number,
): number => {
  if (trialStartedAt === null || isBefore(wallTimeMs, trialStartedAt)) {
    return 0;
  }
  // addDays would follow daylight saving time.
  const trialEndsAt = addHours(trialStartedAt, TRIAL_DAYS * 24);
  const remainingMs = differenceInMilliseconds(trialEndsAt, wallTimeMs);

  return Math.max(0, Math.ceil(remainingMs / millisecondsInDay));
};
