import { isWage } from '@catering/domain/rules/wages.js';
import EmptyState from '../../../components/EmptyState.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import Page from '../../../pages/Page.js';
import PhotoField from '../../../parts/PhotoField.js';
import BookingField from '../../../forms/BookingField.js';
import LinkField from '../../../forms/LinkField.js';
import { needsAmount } from '../../../forms/needsAmount.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';
import { newCategoryForm } from './inputs.js';

export default function ExpensePage({ route, navigation }) {
    const { t } = useLanguage();
    const { expenseId, bookingId } = route.params ?? {};
    const records = useRecords();
    const today = useToday();
    const booking = records.get('booking', bookingId);
    const expense = records.get('expense', expenseId);

    if (expense && isWage(records, expense)) {
        const toBooking = () => navigation.replace('Booking', { bookingId: expense.booking_id });
        return (
            <Page title={t('table.expense')}>
                <EmptyState
                    icon="people"
                    title={t('expenses.isWage')}
                    action={{ title: t('expenses.toBooking'), onPress: toBooking }}
                />
            </Page>
        );
    }

    return (
        <RecordFormPage
            table="expense"
            id={expenseId}
            title={expenseId ? t('table.expense') : t('expenses.add')}
            initial={{ date: today, booking_id: booking?.id }}
            check={needsAmount}
            inputs={[
                { name: 'amount', label: t('payments.amount') },
                { name: 'category_id', label: t('table.category'), as: LinkField, create: newCategoryForm(t) },
                { name: 'date', label: t('common.date') },
                { name: 'note', label: t('common.note') },
                { name: 'booking_id', label: t('table.booking'), as: BookingField },
                { name: 'receipt_key', label: t('photos.receipt'), as: PhotoField },
            ]}
        />
    );
}
