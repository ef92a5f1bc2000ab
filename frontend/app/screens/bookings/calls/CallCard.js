import ButtonRow from '../../../components/ButtonRow.js';
import { Box } from '../../../components/elements';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Tag from '../../../components/Tag.js';
import Tappable from '../../../components/Tappable.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import CallButton from '../../../parts/CallButton.js';

/** Someone to call: a note, or an enquiry that waits for an answer. */
export default function CallCard({
    name,
    phone = null,
    text = null,
    tag = null, // Tag's props
    buttons, // [{ title, onPress }], after Call
    onPress,
    children = null,
}) {
    const { t } = useLanguage();
    return (
        <Panel flush>
            <Tappable onPress={onPress} className="px-4 pb-1 pt-3">
                <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
                    <Words variant="strong">{name}</Words>
                    {tag && <Tag {...tag} />}
                </Box>
                {!!text && <Words variant="small">{text}</Words>}
            </Tappable>
            <Box className="px-4 pb-3">
                <ButtonRow>
                    {!!phone && <CallButton phone={phone} label={t('customers.call', { name })} className="grow" />}
                    {buttons.map(({ title, ...button }) => (
                        <PillButton
                            key={title}
                            compact
                            variant="outlined"
                            title={title}
                            label={`${title}: ${name}`}
                            className="grow"
                            {...button}
                        />
                    ))}
                </ButtonRow>
            </Box>
            {children}
        </Panel>
    );
}
