import { withTaxMode } from '@catering/domain/rules/bookingDraft.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import ChoiceField from '../../../components/fields/ChoiceField.js';
import FormField from '../../../forms/FormField.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import { useState } from 'react';

const MODES = ['none', 'extra', 'included'];

/** Shows only where the business has a GSTIN, or the booking already has GST. */
export default function TaxFields({ form, mode }) {
    const { t } = useLanguage();
    const records = useRecords();
    const [hadTax] = useState(mode !== 'none');
    if (!hadTax && !currentSettings(records).gstin) return null;

    return (
        <>
            <ChoiceField
                label={t('bookingForm.gst')}
                options={MODES.map((value) => ({ value, title: t(`bookingForm.gstMode.${value}`) }))}
                value={mode}
                onChange={(chosen) => form.edit((typed) => withTaxMode(records, typed, chosen))}
            />
            {mode !== 'none' && (
                <FormField
                    form={form}
                    name="tax_rate"
                    label={t('bookingForm.gstRate')}
                    prefix={null}
                    suffix="%"
                    onBlur={form.checkOnLeaving('tax_rate')}
                />
            )}
        </>
    );
}
