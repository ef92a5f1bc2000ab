import { derivedId } from '@catering/domain/records/derivedId.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { keepLanguage } from '../store/language.js';
import { command } from './command.js';

const saveToAccount = command(({ records, change }, fields) => {
    change.put('settings', currentSettings(records).id ?? derivedId('settings'), fields);
});

/** Saves to the account, if one is signed in. The language is this phone's own; the account's only starts a new one. */
export const saveSettings = (fields) => async (dispatch, getState) => {
    if (getState().replica.ownerId) await dispatch(saveToAccount(fields));
    if (fields.language) await dispatch(keepLanguage(fields.language));
};
