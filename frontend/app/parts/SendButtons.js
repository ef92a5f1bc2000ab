import ButtonRow from '../components/ButtonRow.js';
import PillButton from '../components/PillButton.js';
import RoundButton from '../components/RoundButton.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { sharePdf } from '../services/printing';
import { copyText, shareText } from '../services/sharing';
import useHandOver from '../pages/useHandOver.js';

export default function SendButtons({
    paperOf, // () => { text, name, html }, called only when a button is pressed
    hasPdf = true,
}) {
    const { t } = useLanguage();
    const handOver = useHandOver();
    return (
        <ButtonRow>
            <PillButton
                compact
                className="grow"
                icon="share-android"
                title={t('sender.share')}
                onPress={() => handOver(() => shareText(paperOf().text))}
            />
            {hasPdf && (
                <PillButton
                    compact
                    variant="outlined"
                    title={t('sender.pdf')}
                    onPress={() => handOver(() => sharePdf(paperOf()))}
                />
            )}
            <RoundButton
                icon="copy"
                label={t('sender.copy')}
                onPress={() => handOver(() => copyText(paperOf().text))}
            />
        </ButtonRow>
    );
}
