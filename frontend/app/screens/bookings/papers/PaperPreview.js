import { useState } from 'react';
import { Box } from '../../../components/elements';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { withoutBold } from '../../../documents/paperText.js';
import LanguageProvider from '../../../i18n/LanguageProvider.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

// A whole menu or a company's year runs to a thousand lines, which a cheap phone takes seconds to draw.
const FIRST_LINES = 120;

/** A paper's text as a chat will show it. */
export default function PaperPreview({ text, language }) {
    const { t } = useLanguage();
    const [showsAll, setShowsAll] = useState(false);
    const shown = showsAll ? text : text.split('\n', FIRST_LINES).join('\n');
    return (
        <Panel>
            <LanguageProvider language={language}>
                {shown.split('\n\n').map((paragraph, place) => (
                    <Box key={place}>
                        {paragraph.split('\n').map((line, row) => (
                            <Words key={row} variant={withoutBold(line) === line ? 'body' : 'strong'}>
                                {withoutBold(line)}
                            </Words>
                        ))}
                    </Box>
                ))}
            </LanguageProvider>
            {shown !== text && (
                <PillButton compact variant="outlined" title={t('sender.showAll')} onPress={() => setShowsAll(true)} />
            )}
        </Panel>
    );
}
