import { useState } from 'react';
import { voidAdjustment } from '../../../commands/adjustments.js';
import ListRow from '../../../components/ListRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import VoidPrompt from './VoidPrompt.js';

/** An amount let go or deducted as TDS. A tap offers to void it. */
export default function AdjustmentRow({ adjustment }) {
    const { t, format } = useLanguage();
    const [isVoiding, setVoiding] = useState(false);
    const { id, kind, amount, date, note, voided_at } = adjustment;
    const name = t(kind === 'tds' ? 'balance.tds' : 'balance.letGo');

    return (
        <>
            <ListRow
                title={format.day(date)}
                detail={[name, note].filter(Boolean).join(' · ')}
                value={format.money(amount)}
                valueTone={voided_at ? 'muted' : 'ink'}
                valueDetail={voided_at ? t('customers.payment.voided') : null}
                onPress={voided_at ? null : () => setVoiding(true)}
            />
            {isVoiding && (
                <VoidPrompt
                    about={t(`history.${kind}`, { to: amount })}
                    commandOf={(reason) => voidAdjustment({ id, reason })}
                    onClose={() => setVoiding(false)}
                />
            )}
        </>
    );
}
