import { shallowEqual, useSelector } from 'react-redux';
import {
    selectOutbox,
    selectPreferences,
    selectRecords,
    selectSignIn,
    selectSyncStatus,
    selectToday,
} from './selectors.js';

export const useRecords = () => useSelector(selectRecords);
export const useToday = () => useSelector(selectToday);
export const useOutbox = () => useSelector(selectOutbox);
export const useSignIn = () => useSelector(selectSignIn, shallowEqual);
export const usePreferences = () => useSelector(selectPreferences, shallowEqual);
export const useSyncStatus = () => useSelector(selectSyncStatus, shallowEqual);
