import { Box } from '../../../components/elements';
import FactRow from '../../../components/FactRow.js';
import Words from '../../../components/Words.js';
import { balanceWords } from '../../../i18n/balanceWords.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useToday } from '../../../store/hooks.js';

const TONES = { ahead: 'muted', refundDue: 'warning', paid: 'success', overdue: 'danger', due: 'brand' };

/** Total, received and what is left, for a whole occasion. */
export default function BalanceLines({
    balance, // from balanceOf
}) {
    const kit = useLanguage();
    const rows = balanceWords(kit, balance, useToday());

    return (
        <Box className="gap-1">
            {rows.map(({ kind, label, value, strong }) => (
                <FactRow
                    key={kind}
                    weight={strong ? 'total' : 'plain'}
                    tone={TONES[kind]}
                    label={label}
                    value={value}
                />
            ))}
            {balance.stage === 'cancelled' && (
                <Words variant="small" tone="muted">
                    {kit.t('detail.nothingOwed')}
                </Words>
            )}
        </Box>
    );
}
