import { KEYS } from './diskFormat.js';
import { phoneChanged } from './phone.js';
import { selectPreferences } from './selectors.js';

export const keepLanguage =
    (language) =>
    async (dispatch, getState, { disk }) => {
        dispatch(phoneChanged({ preferences: { language } }));
        if (getState().phone.opened) await disk.write([[KEYS.preferences, { language }]]);
    };

/** A phone on which no language was chosen keeps the one that the account started it in. */
export const pinLanguage = () => async (dispatch, getState) => {
    if (getState().phone.preferences.language) return;
    await dispatch(keepLanguage(selectPreferences(getState()).language)).catch(() => {});
};
