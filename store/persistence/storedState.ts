import type {Storage} from 'redux-persist';
import type {KeyValueStorage} from '../../services/storage';
import {type StoredState, storedStateSchema} from './schema';

export const STATE_KEY = 'state';
export const CORRUPT_STATE_KEY = 'state.corrupt';

const parseStoredState = (json: string): StoredState | 'corrupt' => {
  try {
    return storedStateSchema.validateSync(JSON.parse(json), {strict: true});
  } catch {
    return 'corrupt';
  }
};

/**
 * Resolves null when nothing is stored and rejects on a storage error. A
 * corrupt value is copied to `CORRUPT_STATE_KEY` before it is reported.
 */
export const readStoredState = async (
  storage: KeyValueStorage,
): Promise<StoredState | 'corrupt' | null> => {
  const json = await storage.getItem(STATE_KEY);
  if (json === null) {
    return null;
  }
  const storedState = parseStoredState(json);
  if (storedState === 'corrupt') {
    await storage.setItem(CORRUPT_STATE_KEY, json);
  }
  return storedState;
};

/** redux-persist does not repeat a failed write; this keeps the value for a retry. */
export const createStateWriter = (
  storage: KeyValueStorage,
  onWriteSettled: (hasFailed: boolean) => void,
) => {
  let latestJson = '';
  let hasFailed = false;

  const writeLatestJson = async () => {
    try {
      await storage.setItem(STATE_KEY, latestJson);
      hasFailed = false;
    } catch {
      hasFailed = true;
    }
    onWriteSettled(hasFailed);
  };

  const rejectAccess = (key: string) =>
    Promise.reject(new Error(`persistStorage is write-only: key=${key}`));

  const persistStorage: Storage = {
    setItem: (_key, state: StoredState) => {
      latestJson = JSON.stringify(state);
      return writeLatestJson();
    },
    getItem: rejectAccess,
    removeItem: rejectAccess,
  };

  return {
    persistStorage,
    /** Resolves true when the latest state is stored. */
    retryFailedWrite: async (): Promise<boolean> => {
      if (hasFailed) {
        await writeLatestJson();
      }
      return !hasFailed;
    },
  };
};
