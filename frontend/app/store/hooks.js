import { createContext, useContext } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import {
    selectOutbox,
    selectPreferences,
    selectRecords,
    selectSignIn,
    selectSyncStatus,
    selectToday,
} from './selectors.js';

/** The context of the nearest RecordsProvider. */
export const RecordsSource = createContext(null);
/** Takes true to keep the screen on the records that it shows, and false to let it follow them again. */
export const HoldRecordsContext = createContext(() => {});

/** The records that this part of the screen is drawn from. They lag while it is out of sight. */
export const useRecords = () => useContext(useContext(RecordsSource));
export const useLatestRecords = () => useSelector(selectRecords);
export const useToday = () => useSelector(selectToday);
export const useOutbox = () => useSelector(selectOutbox);
export const useSignIn = () => useSelector(selectSignIn, shallowEqual);
export const usePreferences = () => useSelector(selectPreferences, shallowEqual);
/** One field of the sync's status, so that each round does not redraw a screen that shows nothing of it. */
export const useSyncStatus = (name) => useSelector((state) => selectSyncStatus(state)[name]);
