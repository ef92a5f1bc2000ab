import { scriptOf } from '@catering/domain/rules/translations.js';
import { useWatch } from 'react-hook-form';
import NameField from '../../../components/fields/NameField.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import FormField from '../../../forms/FormField.js';
import { languageKit } from '../../../i18n/languageKit.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

const OTHER = { en: 'mr', mr: 'en' };
const NAME_KEYS = { en: 'common.englishName', mr: 'common.marathiName' };

/** The business's name and address in the script that they were not typed in, and its terms in both. */
export default function BusinessWordings({ form, startsShut }) {
    const { t, language } = useLanguage();
    const [name, address, terms, otherTerms] = useWatch({
        control: form.control,
        name: ['business_name', 'business_address', 'terms', 'terms_other'],
    });
    const otherThan = (text) => OTHER[scriptOf(text) ?? language];
    const offering = (from) => ({ as: NameField, from, language: otherThan(from || name) });

    function startFromUsual() {
        const usual = (one) => languageKit({ language: one }).t('business.usualTerms');
        form.setValue('terms', usual(language));
        form.setValue('terms_other', usual(OTHER[language]));
    }

    return (
        <>
            <Panel folds startsShut={startsShut} icon="globe" title={t(`business.both.${otherThan(name)}`)}>
                <FormField
                    form={form}
                    name="business_name_other"
                    label={t(NAME_KEYS[otherThan(name)])}
                    {...offering(name)}
                />
                <FormField
                    form={form}
                    name="business_address_other"
                    label={t(`business.address.${otherThan(address || name)}`)}
                    multiline
                    {...offering(address)}
                />
            </Panel>
            <Panel folds startsShut={startsShut} icon="checklist" title={t('papers.terms')}>
                {!terms.trim() && !otherTerms.trim() && (
                    <PillButton
                        compact
                        variant="outlined"
                        title={t('business.useUsualTerms')}
                        onPress={startFromUsual}
                    />
                )}
                <FormField
                    form={form}
                    name="terms"
                    label={t(`business.terms.${OTHER[otherThan(terms)]}`)}
                    multiline
                    numberOfLines={8}
                />
                <FormField
                    form={form}
                    name="terms_other"
                    label={t(`business.terms.${otherThan(terms)}`)}
                    hint={t('business.termsHint')}
                    multiline
                    numberOfLines={8}
                />
            </Panel>
        </>
    );
}
