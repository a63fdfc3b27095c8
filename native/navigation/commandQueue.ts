export const COMMAND_TIMEOUT_MS = 5_000;
const TIMEOUT_STEP_MS = 500;

type Command = () => Promise<unknown>;

/**
 * Resolves false when `command` rejects or times out. The timeout counts timer
 * callbacks, so it does not elapse while the app is suspended.
 */
const attemptCommand = async (command: Command): Promise<boolean> => {
  let intervalId: ReturnType<typeof setInterval> | undefined;
  const timeout = new Promise<false>(resolve => {
    let elapsedMs = 0;
    intervalId = setInterval(() => {
      elapsedMs += TIMEOUT_STEP_MS;
      if (elapsedMs >= COMMAND_TIMEOUT_MS) {
        resolve(false);
      }
    }, TIMEOUT_STEP_MS);
  });

  try {
    return await Promise.race([command().then(() => true), timeout]);
  } catch {
    return false;
  } finally {
    clearInterval(intervalId);
  }
};

/**
 * Runs one command at a time, because UIKit drops a transition that starts
 * during another. A dropped command never settles, and neither does an Android
 * push that the top bar's back button interrupts, so each has a timeout.
 */
export const createCommandQueue = () => {
  let lastCommand = Promise.resolve();
  let isCancelled = false;

  const runCommand = async (command: Command, retryCount: number) => {
    if (isCancelled) {
      return;
    }
    const hasSucceeded = await attemptCommand(command);
    if (!hasSucceeded && retryCount > 0) {
      await runCommand(command, retryCount - 1);
    }
  };

  return {
    /** Resolves when `command` has succeeded, failed or been cancelled. */
    enqueueCommand: (command: Command, {retryCount = 0} = {}) => {
      lastCommand = lastCommand.then(() => runCommand(command, retryCount));
      return lastCommand;
    },
    /** Permanent: no command starts after this call. */
    cancelCommands: () => {
      isCancelled = true;
    },
  };
};
