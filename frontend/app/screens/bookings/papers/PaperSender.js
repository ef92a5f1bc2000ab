import { useState } from 'react';
import { notePaperSent } from '../../../commands/papers.js';
import EmptyState from '../../../components/EmptyState.js';
import { languageKit } from '../../../i18n/languageKit.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import Page from '../../../pages/Page.js';
import useAction from '../../../pages/useAction.js';
import LanguageChips from '../../../parts/LanguageChips.js';
import SendButtons from '../../../parts/SendButtons.js';
import { usePreferences, useRecords, useToday } from '../../../store/hooks.js';
import PaperGaps from './PaperGaps.js';
import PaperPreview from './PaperPreview.js';

/** A page that previews any paper in a chosen language, and sends it as text or as a PDF. */
export default function PaperSender({
    title,
    make, // { records, kit, today } => a paper, or null when there is nothing to send
    emptyText, // why there is nothing to send
    customer = null, // whom it goes to; it opens in their language
    startsIn = null, // a language to open in, where there is no customer
    noted = null, // more for notePaperSent
    children = null, // controls that choose what the paper covers
}) {
    const { language: ownLanguage } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const act = useAction();
    const { digits, currency_symbol } = usePreferences();
    const [chosen, setChosen] = useState(null);
    const language = chosen ?? customer?.language ?? startsIn ?? ownLanguage;
    const paper = make({ records, today, kit: languageKit({ language, digits, currency_symbol }) });
    const footer = paper && (
        <SendButtons
            paperOf={() => paper}
            hasPdf={'html' in paper}
            phone={customer?.phone}
            onSent={customer && (() => act(notePaperSent({ customerId: customer.id, language, ...noted })))}
        />
    );

    return (
        <Page title={title} footer={footer}>
            {children}
            {paper ? (
                <>
                    <LanguageChips value={language} onChange={setChosen} />
                    <PaperGaps paper={paper} language={language} />
                    <PaperPreview text={paper.text} language={language} />
                </>
            ) : (
                <EmptyState icon="file" title={emptyText} />
            )}
        </Page>
    );
}
