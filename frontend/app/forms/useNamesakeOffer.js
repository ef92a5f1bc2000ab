import { namesOf, nameFinder } from '@catering/domain/values/sameName.js';
import { useStore } from 'react-redux';
import { useFeedback } from '../components/feedback.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { factsOf } from '../pages/names.js';
import { selectRecords } from '../store/selectors.js';

/**
 * `offer(table, names, editedId?)`, to await before saving a name that another record may have. It resolves to that
 * record if the owner wants it in place of a new one, else to null, and rejects as `declined` if they go back.
 */
export default function useNamesakeOffer() {
    const store = useStore();
    const { t, format } = useLanguage();
    const { choose } = useFeedback();

    return async (table, names, editedId) => {
        const records = selectRecords(store.getState());
        // A name that the app offered is shown in the owner's language, whichever it was stored in.
        const shown = (row) => ({ id: row.id, other_names: [...namesOf(row), format.name(row)] });
        const others = records.all(table).filter(({ id }) => id !== editedId);
        const existing = records.get(table, nameFinder(others.map(shown))(names)?.id);
        if (!existing) return null;

        const isPutAway = existing.archived || existing.active === false;
        const about = [format.name(existing), factsOf(records, table, existing, format)].filter(Boolean).join(' · ');
        const choice = await choose({
            title: t('forms.namesakeTitle'),
            text: isPutAway ? t('forms.namesakePutAway', { about }) : about,
            options: [
                { value: 'both', title: t('forms.keepBoth'), variant: 'outlined' },
                ...(editedId ? [] : [{ value: 'existing', title: t('forms.useExisting') }]),
            ],
        });
        if (!choice) throw Object.assign(new Error('The owner went back to the form'), { declined: true });
        return choice === 'existing' ? existing : null;
    };
}
