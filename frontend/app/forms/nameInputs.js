import { TABLES } from '@catering/domain/records/tables.js';
import NameField from '../components/fields/NameField.js';

const NameInput = ({ definition, watched, ...props }) => <NameField from={watched} {...props} />;

/** The two inputs of a record that is named in either language or both. Each offers what the other would be. */
export function nameInputs(table, t) {
    const [english, marathi] = TABLES[table].names;
    const input = (name, language, watches) => ({ name, language, watches, table, as: NameInput });
    return [
        { ...input(english, 'en', marathi), label: t('common.englishName'), autoCapitalize: 'words' },
        { ...input(marathi, 'mr', english), label: t('common.marathiName'), hint: t('common.eitherName') },
    ];
}
