import { currentSettings } from '@catering/domain/rules/settings.js';
import { saveSettings } from '../../../commands/settings.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import RecordForm from '../../../forms/RecordForm.js';

export default function BusinessPage() {
    const { t } = useLanguage();
    return (
        <RecordForm
            table="settings"
            record={currentSettings(useRecords())}
            title={t('settings.business')}
            save={({ fields }) => saveSettings(fields)}
            remove={null}
            inputs={[
                { name: 'business_name', label: t('settings.businessName'), autoCapitalize: 'words' },
                { name: 'business_phone', label: t('settings.businessPhone') },
                { name: 'business_address', label: t('settings.businessAddress'), multiline: true },
                { name: 'terms', label: t('settings.terms'), hint: t('settings.termsHint'), multiline: true },
            ]}
        />
    );
}
