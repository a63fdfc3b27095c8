import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/storage';

/**
 * The default instance is excluded from iOS backups; instances from
 * `createAsyncStorage` are not.
 */
export const createKeyValueStorage = (): KeyValueStorage => AsyncStorage;
