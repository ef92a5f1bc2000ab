import { currentSettings } from '@catering/domain/rules/settings.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import EmptyState from '../../../components/EmptyState.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { languageKit } from '../../../i18n/languageKit.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { usePreferences, useRecords } from '../../../store/hooks.js';
import LanguageChips from '../../../parts/LanguageChips.js';
import Page from '../../../pages/Page.js';
import PaperPreview from './PaperPreview.js';
import SendButtons from '../../../parts/SendButtons.js';

/** A page that previews any paper in a chosen language, and sends it as text or as a PDF. */
export default function PaperSender({
    title,
    paperIn, // language kit => { text, name?, html? }, or null when there is nothing to send
    emptyText, // why there is nothing to send
}) {
    const { t, language: ownLanguage } = useLanguage();
    const navigation = useNavigation();
    const { digits, currency_symbol } = usePreferences();
    const hasName = !!currentSettings(useRecords()).business_name;
    const [language, setLanguage] = useState(ownLanguage);
    const paper = paperIn(languageKit({ language, digits, currency_symbol }));
    if (!paper)
        return (
            <Page title={title}>
                <EmptyState icon="file" title={emptyText} />
            </Page>
        );

    return (
        <Page title={title} footer={<SendButtons paperOf={() => paper} hasPdf={'html' in paper} />}>
            <LanguageChips value={language} onChange={setLanguage} />
            {!hasName && (
                <Notice tone="warning" text={t('sender.noName')}>
                    <PillButton
                        compact
                        variant="outlined"
                        className="self-start"
                        title={t('sender.addName')}
                        onPress={() => navigation.navigate('Business')}
                    />
                </Notice>
            )}
            <PaperPreview text={paper.text} />
        </Page>
    );
}
