import { LANGUAGES } from '@catering/domain/records/choices.js';
import { saveSettings } from '../../commands/settings.js';
import ChipRow from '../../components/ChipRow.js';
import { languageKit } from '../../i18n/languageKit.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import useAction from './useAction.js';

/** Each language is named in itself, so that its readers find it whatever is showing. */
export default function LanguageChips() {
    const { t, language } = useLanguage();
    const act = useAction();
    const options = LANGUAGES.map((value) => ({
        value,
        title: languageKit({ language: value }).t('common.languageName'),
    }));
    return (
        <ChipRow
            label={t('common.language')}
            options={options}
            value={language}
            onChange={(chosen) => act(saveSettings({ language: chosen }))}
        />
    );
}
