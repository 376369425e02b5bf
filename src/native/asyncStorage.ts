import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../storage/keyValueStorage';

// A named instance is SQLite on both platforms, where `setMany` is one transaction.
// The name is that of the database file: changing it would hide every stored archive.
export const asyncStorage: KeyValueStorage = createAsyncStorage('strikebook');
