import { CURRENCY_SYMBOLS, DIGITS, THEMES } from '@catering/domain/records/choices.js';
import { saveSettings } from '../../../commands/settings.js';
import ChoiceField from '../../../components/fields/ChoiceField.js';
import FieldFrame from '../../../components/fields/FieldFrame.js';
import Panel from '../../../components/Panel.js';
import { languageKit } from '../../../i18n/languageKit.js';
import LanguageProvider from '../../../i18n/LanguageProvider.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { usePreferences } from '../../../store/hooks.js';
import LanguageChips from '../../../parts/LanguageChips.js';
import useAction from '../../../pages/useAction.js';

const SAMPLE_AMOUNT = 125_000;

export default function LookPanel() {
    const { t } = useLanguage();
    const preferences = usePreferences();
    const act = useAction();

    const chooser = (name, label, values, titleOf) => (
        <ChoiceField
            label={label}
            options={values.map((value) => ({ value, title: titleOf(value) }))}
            value={preferences[name]}
            onChange={(value) => act(saveSettings({ [name]: value }))}
        />
    );
    const formatWith = (choice) => languageKit({ ...preferences, ...choice }).format;

    return (
        <Panel title={t('settings.look')} icon="paintbrush">
            <FieldFrame label={t('common.language')}>
                <LanguageChips />
            </FieldFrame>
            {chooser('theme', t('settings.theme'), THEMES, (theme) => t(`theme.${theme}`))}
            {/* An English screen would turn the sample into 0-9. */}
            <LanguageProvider language="mr">
                {chooser('digits', t('settings.digits'), DIGITS, (digits) =>
                    formatWith({ digits, language: 'mr' }).digits('1 2 3'),
                )}
            </LanguageProvider>
            {chooser('currency_symbol', t('settings.currency'), CURRENCY_SYMBOLS, (symbol) =>
                formatWith({ currency_symbol: symbol }).money(SAMPLE_AMOUNT),
            )}
        </Panel>
    );
}
