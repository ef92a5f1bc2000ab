import { customerOf } from '@catering/domain/rules/customers.js';
import { functionsOf, quotationOf } from '@catering/domain/rules/occasion.js';
import { latestReceipt, paymentsOn } from '@catering/domain/rules/payments.js';
import { partyKiranaPaper } from '../../../documents/kirana.js';
import { quotationPaper } from '../../../documents/quotation.js';
import { receiptPaper } from '../../../documents/receipt.js';
import { reminderMessage } from '../../../documents/reminder.js';
import { sheetPaper } from '../../../documents/sheet.js';
import { statementPaper } from '../../../documents/statement.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import MissingPage from '../../../pages/MissingPage.js';
import { useRecords } from '../../../store/hooks.js';
import PaperSender from './PaperSender.js';

const PAPERS = {
    quotation: quotationPaper,
    statement: statementPaper,
    receipt: receiptPaper,
    reminder: reminderMessage,
    sheet: sheetPaper,
    kirana: partyKiranaPaper,
};

export default function PaperPage({ route }) {
    const { t } = useLanguage();
    const records = useRecords();
    const { bookingId, paymentId, kind: asked } = route.params;
    const booking = records.get('booking', bookingId);
    if (!booking) return <MissingPage />;
    const kind = Object.keys(PAPERS).includes(asked) ? asked : 'quotation';
    const functions = functionsOf(records, booking);
    const payment = paymentId
        ? paymentsOn(records, functions).find(({ id }) => id === paymentId)
        : latestReceipt(records, functions);
    return (
        <PaperSender
            title={t(`sender.title.${kind}`)}
            emptyText={t(`sender.none.${kind}`)}
            make={(context) => PAPERS[kind]({ ...context, booking, payment })}
            customer={kind === 'sheet' ? null : customerOf(records, booking)}
            noted={kind === 'quotation' ? { bookingId, quoted: quotationOf(records, booking).total } : null}
        />
    );
}
