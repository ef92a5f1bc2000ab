import { derivedId } from '@catering/domain/records/derivedId.js';
import { TABLES } from '@catering/domain/records/tables.js';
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

/** Only the latest settings record applies, so records brought from elsewhere fill in whatever it leaves blank. */
export const joinSettings = command(({ records, change }) => {
    const current = currentSettings(records);
    for (const other of records.all('settings')) {
        const blanks = Object.keys(TABLES.settings.fields).filter(
            (name) => current[name] === null && other[name] !== null,
        );
        if (blanks.length > 0)
            change.put('settings', current.id, Object.fromEntries(blanks.map((name) => [name, other[name]])));
    }
});
