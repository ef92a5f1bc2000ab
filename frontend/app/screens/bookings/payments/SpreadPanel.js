import { memo } from 'react';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

// A regular customer can owe for hundreds of lunches, of which only the first few out of a payment's reach are listed.
const UNREACHED_SHOWN = 5;

/** How a payment falls on each booking. */
export default function SpreadPanel({
    shares, // from spreadPayment
    settle, // the kind of their `settled` amounts
}) {
    const { t } = useLanguage();
    const reached = shares.filter(({ due, left }) => left < due).length;
    const shown = shares.slice(0, reached + UNREACHED_SHOWN);

    return (
        <Panel flush title={t('payments.oldestFirst')} icon="stack">
            {shown.map(({ booking, due, paid, settled, left }) => (
                <ShareRow key={booking.id} {...{ booking, due, paid, settled, left, settle }} />
            ))}
            {shown.length < shares.length && (
                <Words variant="small" tone="muted" className="px-4 py-2">
                    {t('payments.andLater', { number: shares.length - shown.length })}
                </Words>
            )}
        </Panel>
    );
}

const ShareRow = memo(function ShareRow({ booking, due, paid, settled, left, settle }) {
    const { t, format } = useLanguage();
    const detail = [
        format.eventName(booking),
        t('payments.owed', { amount: due }),
        settled > 0 && t(`history.${settle}`, { to: settled }),
    ];
    return (
        <ListRow
            title={format.day(booking.event_date)}
            detail={detail.filter(Boolean).join(' · ')}
            value={format.money(paid)}
            valueTone={paid > 0 ? 'success' : 'muted'}
            valueDetail={left > 0 ? t('payments.left', { amount: left }) : t('payments.cleared')}
        />
    );
});
