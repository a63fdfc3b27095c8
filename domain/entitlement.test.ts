import {millisecondsInDay} from 'date-fns/constants';
import {getTrialDaysLeft} from './entitlement';

// Europe changes to summer time during this week.
const TRIAL_STARTED_AT = '2027-03-25T12:00:00.000Z';

test.each([
  [7, 0],
  [6, millisecondsInDay],
  [1, 7 * millisecondsInDay - 1],
  [0, 7 * millisecondsInDay],
  [0, 400 * millisecondsInDay],
  [0, -1],
])(
  'getTrialDaysLeft returns %i at %i ms after the start',
  (expectedDays, elapsedMs) => {
    expect(
      getTrialDaysLeft(
        TRIAL_STARTED_AT,
        Date.parse(TRIAL_STARTED_AT) + elapsedMs,
      ),
    ).toBe(expectedDays);
  },
);

test('getTrialDaysLeft returns 0 when trialStartedAt is null', () => {
  expect(getTrialDaysLeft(null, 0)).toBe(0);
});
