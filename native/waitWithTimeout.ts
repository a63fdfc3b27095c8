import {type Clock, startTimeout} from '../services/clock';

/** Settles like `promise`, or rejects after `timeoutMs` of monotonic time. */
export const waitWithTimeout = <Value>(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<Value>,
): Promise<Value> =>
  new Promise((resolve, reject) => {
    const cancelTimeout = startTimeout(clock, timeoutMs, () =>
      reject(new Error(`Native call timed out: timeoutMs=${timeoutMs}`)),
    );
    promise.finally(cancelTimeout).then(resolve, reject);
  });
