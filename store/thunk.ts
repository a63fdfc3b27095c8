import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../services/services';
import type {StoredState} from './persistence/schema';
import type {StoreState} from './rootReducer';

export interface Persistence {
  /** Puts `storedState` into the store. Nothing is written before this call. */
  start(storedState: StoredState | null): Promise<void>;
  /** Writes pending changes, retrying a failed write. Resolves true when all are stored. */
  flush(): Promise<boolean>;
}

export type StoreServices = Omit<Services, 'navigator'>;
type ThunkContext = StoreServices & {persistence: Persistence};

export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  ThunkContext,
  UnknownAction
>;
export type StoreDispatch = ThunkDispatch<
  StoreState,
  ThunkContext,
  UnknownAction
>;
