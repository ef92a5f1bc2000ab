import { TABLES } from '@catering/domain/records/tables.js';
import { businessFields, businessIn } from '@catering/domain/rules/business.js';
import { USUAL_QUOTATION_DAYS } from '@catering/domain/rules/quotation.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { pick } from '@catering/domain/values/collections.js';
import { useDispatch } from 'react-redux';
import { saveSettings } from '../../../commands/settings.js';
import { useFeedback } from '../../../components/feedback.js';
import Panel from '../../../components/Panel.js';
import FormField from '../../../forms/FormField.js';
import FormPage from '../../../forms/FormPage.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useGoBack from '../../../pages/useGoBack.js';
import { useRecords } from '../../../store/hooks.js';
import BusinessCodes from './BusinessCodes.js';
import BusinessWordings from './BusinessWordings.js';
import LogoField from './LogoField.js';

const { fields: stored } = TABLES.settings;
const FIELDS = {
    ...pick(stored, ['business_name', 'business_phone', 'business_address', 'terms']),
    ...pick(stored, ['upi_id', 'fssai', 'gstin', 'tax_rate', 'tax_included', 'logo', 'quotation_days']),
    business_name_other: stored.business_name,
    business_address_other: stored.business_address,
    terms_other: stored.terms,
};

export default function BusinessPage({ route }) {
    const { t, format, language } = useLanguage();
    const dispatch = useDispatch();
    const { toast } = useFeedback();
    const goBack = useGoBack();
    const form = useTypedForm({
        fields: FIELDS,
        record: businessIn(currentSettings(useRecords()), language),
        draftKey: 'business',
        async onSave(values, changed) {
            await dispatch(saveSettings(businessFields(values, changed, language)));
            toast(t('common.saved'));
            goBack();
        },
    });

    return (
        <FormPage form={form} title={t('settings.business')}>
            <Panel>
                <FormField form={form} name="business_name" label={t('business.name')} autoCapitalize="words" />
                <FormField form={form} name="business_phone" label={t('business.phone')} />
                <FormField form={form} name="business_address" label={t('business.address')} multiline />
            </Panel>
            <BusinessWordings form={form} startsShut={!route.params?.both} />
            <BusinessCodes form={form} />
            <Panel folds startsShut icon="image" title={t('business.look')}>
                <FormField form={form} name="logo" as={LogoField} label={t('business.logo')} />
                <FormField
                    form={form}
                    name="quotation_days"
                    label={t('business.quotationDays')}
                    placeholder={format.number(USUAL_QUOTATION_DAYS)}
                />
            </Panel>
        </FormPage>
    );
}
