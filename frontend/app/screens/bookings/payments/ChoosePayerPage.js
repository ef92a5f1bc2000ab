import { customerOf } from '@catering/domain/rules/customers.js';
import { bookingTextsIn, searchWithReferences } from '@catering/domain/rules/findBookings.js';
import { payersOf } from '@catering/domain/rules/payers.js';
import { functionsOf, payableOn } from '@catering/domain/rules/occasion.js';
import { useCallback, useMemo } from 'react';
import ListRow from '../../../components/ListRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import nothingDue from '../dues/nothingDue.js';
import useDues from '../dues/useDues.js';
import ListPage from '../../../pages/ListPage.js';

export default function ChoosePayerPage({ navigation }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const dues = useDues();
    const rows = useMemo(() => payersOf(records, dues, today), [records, dues, today]);
    const textsOf = useCallback(
        ({ booking }) => functionsOf(records, booking).flatMap(bookingTextsIn(records)),
        [records],
    );
    const find = useCallback(
        (query) => searchWithReferences(rows, query, textsOf, (payer) => payer.booking),
        [rows, textsOf],
    );

    return (
        <ListPage
            title={t('payments.whoPays')}
            rows={rows}
            search={{ textsOf, find, placeholder: t('bookings.searchHint') }}
            empty={nothingDue(t, navigation)}
            renderRow={({ booking, functions, due }) => (
                <ListRow
                    title={customerOf(records, booking)?.name}
                    detail={`${format.list(functions.map(format.eventName))} · ${format.day(booking.event_date)}`}
                    value={format.money(due ?? payableOn(records, booking))}
                    valueTone={due ? 'brand' : 'muted'}
                    valueDetail={due ? t('common.balanceDue') : t('status.enquiry')}
                    onPress={() => navigation.replace('NewPayment', { bookingId: booking.id })}
                />
            )}
        />
    );
}
