import { useState } from 'react';
import { View } from 'react-native';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { withoutBold } from '../../../documents/paperText.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

// A whole menu or a company's year runs to a thousand lines, which a cheap phone takes seconds to draw.
const FIRST_LINES = 120;

/** A paper's text as a chat will show it. */
export default function PaperPreview({ text }) {
    const { t } = useLanguage();
    const [showsAll, setShowsAll] = useState(false);
    const shown = showsAll ? text : text.split('\n', FIRST_LINES).join('\n');
    return (
        <Panel>
            {shown.split('\n\n').map((paragraph, place) => (
                <View key={place}>
                    {paragraph.split('\n').map((line, row) => (
                        <Words key={row} variant={withoutBold(line) === line ? 'body' : 'strong'}>
                            {withoutBold(line)}
                        </Words>
                    ))}
                </View>
            ))}
            {shown !== text && (
                <PillButton compact variant="outlined" title={t('sender.showAll')} onPress={() => setShowsAll(true)} />
            )}
        </Panel>
    );
}
