import { businessIn } from '@catering/domain/rules/business.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ButtonRow from '../../../components/ButtonRow.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import TranslatePrompt from './TranslatePrompt.js';

// Past this many, the link would be too long, and the screen shows all the missing names instead.
const MOST_IDS = 150;

/** What a paper lacks, or still has in the other language, each with the way to mend it. */
export default function PaperGaps({ paper, language }) {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const business = businessIn(currentSettings(useRecords()), language);
    const [isTranslating, setTranslating] = useState(false);
    const { menuIds, texts } = paper.foreign;
    const ids = menuIds.length <= MOST_IDS ? menuIds.join() : undefined;
    const hasUntranslated = texts.some(({ other }) => !other);
    const mends = [
        menuIds.length > 0 && ['sender.foreign.dishes', () => navigation.navigate('MissingNames', { ids })],
        hasUntranslated && ['sender.foreign.texts', () => setTranslating(true)],
        paper.foreign.hasBusiness && ['settings.business', () => navigation.navigate('Business', { both: 'yes' })],
    ].filter(Boolean);
    const button = ([key, onPress]) => (
        <PillButton key={key} compact variant="outlined" title={t(key)} onPress={onPress} />
    );

    return (
        <>
            {!business.business_name && (
                <Notice tone="warning" text={t('sender.noName')}>
                    <ButtonRow>{button(['sender.addName', () => navigation.navigate('Business')])}</ButtonRow>
                </Notice>
            )}
            {mends.length > 0 && (
                <Notice icon="globe" text={t(`sender.foreign.${language}`)}>
                    <ButtonRow>{mends.map(button)}</ButtonRow>
                </Notice>
            )}
            {texts.length > 0 && !hasUntranslated && (
                <PillButton
                    compact
                    variant="link"
                    className="self-start"
                    title={t('sender.changeTranslations')}
                    onPress={() => setTranslating(true)}
                />
            )}
            {isTranslating && (
                <TranslatePrompt texts={texts} language={language} onClose={() => setTranslating(false)} />
            )}
        </>
    );
}
