import { derivedId } from '@catering/domain/records/derivedId.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { KEYS } from '../store/diskFormat.js';
import { phoneChanged } from '../store/phone.js';
import { PREFERENCE_NAMES } from '../store/selectors.js';
import { command } from './command.js';

const saveToAccount = command(({ records, change }, fields) => {
    change.put('settings', currentSettings(records).id ?? derivedId('settings'), fields);
});

const rememberOnPhone =
    (fields) =>
    async (dispatch, getState, { disk }) => {
        const chosen = PREFERENCE_NAMES.filter((name) => fields[name]).map((name) => [name, fields[name]]);
        if (chosen.length === 0) return;
        const { opened, preferences: before } = getState().phone;
        const preferences = { ...before, ...Object.fromEntries(chosen) };
        dispatch(phoneChanged({ preferences }));
        if (opened) await disk.write([[KEYS.preferences, preferences]]);
    };

/** Saves to the account, if one is signed in. Language, theme, digits and symbol also stay with this phone. */
export const saveSettings = (fields) => async (dispatch, getState) => {
    if (getState().replica.ownerId) await dispatch(saveToAccount(fields));
    await dispatch(rememberOnPhone(fields));
};
