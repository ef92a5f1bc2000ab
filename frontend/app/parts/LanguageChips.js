import { LANGUAGES } from '@catering/domain/records/choices.js';
import { saveSettings } from '../commands/settings.js';
import ChipRow from '../components/ChipRow.js';
import { languageKit } from '../i18n/languageKit.js';
import { useLanguage } from '../i18n/useLanguage.js';
import useAction from '../pages/useAction.js';

/** Each language is named in itself, so that its readers find it whatever is showing. */
export default function LanguageChips({
    value = null, // the app's language unless given
    onChange = null, // in place of changing the app's language
}) {
    const { t, language } = useLanguage();
    const act = useAction();
    const options = LANGUAGES.map((one) => ({
        value: one,
        title: languageKit({ language: one }).t('common.languageName'),
    }));
    return (
        <ChipRow
            label={t('common.language')}
            options={options}
            value={value ?? language}
            onChange={onChange ?? ((chosen) => act(saveSettings({ language: chosen })))}
        />
    );
}
