import ButtonRow from '../components/ButtonRow.js';
import { Box } from '../components/elements';
import PillButton from '../components/PillButton.js';
import RoundButton from '../components/RoundButton.js';
import { withoutBold } from '../documents/paperText.js';
import { useLanguage } from '../i18n/useLanguage.js';
import useHandOver from '../pages/useHandOver.js';
import { sharePdf } from '../services/printing';
import { copyText, openChat, shareText } from '../services/sharing';

const NOT_SENT = ['dismissed', 'ready'];

export default function SendButtons({
    paperOf, // () => { text, name, html }, called only when a button is pressed
    hasPdf = true,
    phone = null, // whom it is for: WhatsApp and SMS then open at this number
    onSent = null,
}) {
    const { t } = useLanguage();
    const handOver = useHandOver();
    const sending = (send) => () =>
        handOver(async () => {
            const outcome = await send(paperOf());
            if (!NOT_SENT.includes(outcome)) onSent?.();
            return outcome;
        });
    const share = sending(({ text }) => shareText(text));

    return (
        <ButtonRow>
            <PillButton
                compact
                className="grow"
                icon={phone ? 'comment' : 'share-android'}
                title={t(phone ? 'sender.whatsapp' : 'sender.share')}
                onPress={phone ? sending(({ text }) => openChat('whatsapp', phone, text)) : share}
            />
            {hasPdf && <PillButton compact variant="outlined" title={t('sender.pdf')} onPress={sending(sharePdf)} />}
            <Box className={`flex-row items-center gap-2 ${phone ? 'grow' : ''}`}>
                {phone && (
                    <>
                        <PillButton
                            compact
                            variant="outlined"
                            className="grow"
                            title={t('sender.sms')}
                            onPress={sending(({ text }) => openChat('sms', phone, withoutBold(text)))}
                        />
                        <RoundButton icon="share-android" label={t('sender.share')} onPress={share} />
                    </>
                )}
                <RoundButton icon="copy" label={t('sender.copy')} onPress={sending(({ text }) => copyText(text))} />
            </Box>
        </ButtonRow>
    );
}
