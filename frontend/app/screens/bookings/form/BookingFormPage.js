import { repeatDraft } from '@catering/domain/rules/bookAgain.js';
import { callDraft, editDraft, functionDraft, newDraft, startingTax } from '@catering/domain/rules/bookingDraft.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import { dayIn } from '../../../pages/linkParameters.js';
import MissingPage from '../../../pages/MissingPage.js';
import BookingForm from './BookingForm.js';

// The forms that start from a saved booking, by the route parameter that names it.
const STARTS = {
    bookingId: { titleKey: 'bookingForm.title.edit', open: editDraft },
    copyOf: { titleKey: 'bookingForm.title.again', open: repeatDraft },
    functionOf: { titleKey: 'bookingForm.title.function', open: functionDraft },
};

export default function BookingFormPage({ route: { params = {} } }) {
    const { t } = useLanguage();
    const records = useRecords();
    const start = Object.keys(STARTS).find((name) => params[name]);
    const form = (draftKey, title, open) => <BookingForm key={draftKey} {...{ draftKey, title, open }} />;

    if (!start) {
        const day = dayIn(params.day);
        const customerId = params.customerId && records.get('customer', params.customerId)?.id;
        const call = records.get('call_note', params.callNoteId);
        return form(['booking/new', day, customerId].join('/'), t('bookingForm.title.new'), (id) =>
            call
                ? callDraft(records, call, id)
                : newDraft(id, { event_date: day, customer_id: customerId, ...startingTax(records) }),
        );
    }
    const booking = records.get('booking', params[start]);
    if (!booking || booking.old_balance) return <MissingPage />;
    const { titleKey, open } = STARTS[start];
    return form(`booking/${start}/${booking.id}`, t(titleKey), (id) => open(records, booking, id));
}
