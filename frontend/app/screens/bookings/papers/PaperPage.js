import { functionsOf } from '@catering/domain/rules/occasion.js';
import { latestReceipt, paymentsOn } from '@catering/domain/rules/payments.js';
import { quotationPaper } from '../../../documents/quotation.js';
import { receiptPaper } from '../../../documents/receipt.js';
import { reminderText } from '../../../documents/reminder.js';
import { statementPaper } from '../../../documents/statement.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import MissingPage from '../../../pages/MissingPage.js';
import PaperSender from './PaperSender.js';

const PAPERS = {
    quotation: quotationPaper,
    statement: statementPaper,
    receipt: (context) => (context.payment ? receiptPaper(context) : null),
    reminder(context) {
        const text = reminderText(context);
        return text && { text };
    },
};

export default function PaperPage({ route }) {
    const { t } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const { bookingId, paymentId, customerPaymentId = paymentId, kind: asked } = route.params;
    const booking = records.get('booking', bookingId);
    if (!booking) return <MissingPage />;
    const kind = Object.keys(PAPERS).includes(asked) ? asked : 'quotation';
    const functions = functionsOf(records, booking);
    const payment = customerPaymentId
        ? paymentsOn(records, functions).find(({ id }) => id === customerPaymentId)
        : latestReceipt(records, functions);
    return (
        <PaperSender
            title={t(`sender.title.${kind}`)}
            emptyText={t(`sender.none.${kind}`)}
            paperIn={(kit) => PAPERS[kind]({ records, kit, today, booking, payment })}
        />
    );
}
