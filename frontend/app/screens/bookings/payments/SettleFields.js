import { ADJUSTMENT_KINDS } from '@catering/domain/records/choices.js';
import { choice, money } from '@catering/domain/records/fields.js';
import { useWatch } from 'react-hook-form';
import FormField from '../../../forms/FormField.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export const SETTLE_FIELDS = { settle: choice(['due', ...ADJUSTMENT_KINDS]), settled: money() };

/** A payment's `settle` and `settled`, from the form's values and what the payment is short by. */
export function settlingOf({ settle, settled }, shortfall) {
    if (!(shortfall > 0) || settle === 'due') return { settle: null, settled: 0 };
    return { settle, settled: settle === 'tds' ? (settled ?? 0) : shortfall };
}

/** What becomes of the amount that a payment is short by. TDS may be only a part of it. */
export default function SettleFields({ form, shortfall }) {
    const { t } = useLanguage();
    const settle = useWatch({ control: form.control, name: 'settle' });
    if (!(shortfall > 0)) return null;

    function choose(kind) {
        form.setValue('settle', kind, { shouldDirty: true });
        form.setValue('settled', kind === 'tds' ? String(shortfall) : '');
    }

    return (
        <>
            <FormField
                form={form}
                name="settle"
                label={t('settling.rest', { amount: shortfall })}
                titleOf={(kind) => t(`settling.kind.${kind}`)}
                hint={settle === 'let_go' ? t('settling.letGoHint') : null}
                onChange={choose}
            />
            {settle === 'tds' && (
                <FormField form={form} name="settled" label={t('settling.tdsAmount')} hint={t('settling.tdsHint')} />
            )}
        </>
    );
}
