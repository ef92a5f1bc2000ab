import Notice from '../../../components/Notice.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export default function EventNotes({ booking }) {
    const { t } = useLanguage();
    return (
        <>
            {!!booking.kitchen_note && (
                <Notice icon="flame" title={t('detail.kitchenNote')} text={booking.kitchen_note} />
            )}
            {!!booking.notes && <Notice icon="note" title={t('detail.ownNote')} text={booking.notes} />}
        </>
    );
}
