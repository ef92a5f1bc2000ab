import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../../components/fields/ChoiceField.js';
import NumberField from '../../../components/fields/NumberField.js';
import Panel from '../../../components/Panel.js';
import FormField from '../../../forms/FormField.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

const OUTDOOR_CATERING_RATE = '5';
const TAX_CHOICES = ['none', 'extra', 'included'];

const PercentField = ({ definition, ...props }) => <NumberField suffix="%" {...props} />;

/** The UPI ID, the FSSAI number and the GSTIN, with the usual GST once there is one. */
export default function BusinessCodes({ form }) {
    const { t } = useLanguage();
    const [gstin, rate, isIncluded] = useWatch({ control: form.control, name: ['gstin', 'tax_rate', 'tax_included'] });
    // The rate's box stays while it is emptied to be retyped.
    const [isTaxed, setTaxed] = useState(!!rate);
    const asTyped = { form, autoCorrect: false, autoComplete: 'off' };

    function chooseTax(choice) {
        setTaxed(choice !== 'none');
        form.setValue('tax_rate', choice === 'none' ? '' : rate || OUTDOOR_CATERING_RATE);
        form.setValue('tax_included', choice === 'included');
    }

    return (
        <Panel folds startsShut icon="id-badge" title={t('business.codes')}>
            <FormField
                {...asTyped}
                name="upi_id"
                label={t('business.upi')}
                hint={t('business.upiHint')}
                inputMode="email"
                autoCapitalize="none"
            />
            <FormField
                {...asTyped}
                name="fssai"
                label={t('business.fssai')}
                hint={t('business.fssaiHint')}
                inputMode="numeric"
            />
            <FormField
                {...asTyped}
                name="gstin"
                label={t('papers.gstin')}
                hint={t('business.gstinHint')}
                autoCapitalize="characters"
            />
            {!!gstin.trim() && (
                <>
                    <ChoiceField
                        label={t('business.usualTax')}
                        options={TAX_CHOICES.map((value) => ({ value, title: t(`business.tax.${value}`) }))}
                        value={isTaxed ? (isIncluded ? 'included' : 'extra') : 'none'}
                        onChange={chooseTax}
                    />
                    {isTaxed && (
                        <FormField form={form} name="tax_rate" as={PercentField} label={t('business.taxRate')} />
                    )}
                </>
            )}
        </Panel>
    );
}
