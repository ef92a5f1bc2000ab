import { View } from 'react-native';
import { discardChange, retryChange } from '../../../commands/outbox.js';
import ButtonRow from '../../../components/ButtonRow.js';
import { useFeedback } from '../../../components/feedback.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import useAction from '../../../pages/useAction.js';
import describeChange from './describeChange.js';

export default function ChangeCard({ change }) {
    const language = useLanguage();
    const { t, format, errorText } = language;
    const { ask } = useFeedback();
    const act = useAction();
    const { title, detail } = describeChange(useRecords(), change, language);

    async function askToDiscard() {
        const question = {
            title: t('sync.discardTitle'),
            text: t('sync.discardText'),
            confirmTitle: t('common.discard'),
        };
        if (await ask({ ...question, variant: 'danger' })) await act(discardChange(change.id));
    }

    return (
        <Panel>
            <View>
                <Words variant="strong">{title}</Words>
                {!!detail && <Words>{detail}</Words>}
                {change.writes.length > 0 && (
                    <Words variant="small" tone="muted">
                        {format.moment(change.updated_at)}
                    </Words>
                )}
            </View>
            {change.refusal ? (
                <Notice tone="danger" title={t('sync.refused')} text={errorText({ code: change.refusal.error })} />
            ) : (
                <Notice tone="warning" icon="clock" text={t('sync.waiting')} />
            )}
            <ButtonRow>
                <PillButton
                    compact
                    variant="outlined"
                    title={t('common.tryAgain')}
                    onPress={() => act(retryChange(change.id))}
                    className="grow"
                />
                <PillButton
                    compact
                    variant="danger"
                    title={t('common.discard')}
                    onPress={askToDiscard}
                    className="grow"
                />
            </ButtonRow>
        </Panel>
    );
}
