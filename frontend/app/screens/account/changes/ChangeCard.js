import { View } from 'react-native';
import { useStore } from 'react-redux';
import { discardChange, retryChange } from '../../../commands/outbox.js';
import ButtonRow from '../../../components/ButtonRow.js';
import { useFeedback } from '../../../components/feedback.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { dependentsOf } from '../../../store/dependents.js';
import { useRecords } from '../../../store/hooks.js';
import useAction from '../../../pages/useAction.js';
import describeChange from './describeChange.js';

const MOST_NAMED = 5;

export default function ChangeCard({ change, inReview = false }) {
    const language = useLanguage();
    const { t, format, errorText } = language;
    const { ask } = useFeedback();
    const act = useAction();
    const store = useStore();
    const records = useRecords();
    const { title, detail } = describeChange(records, change, language);

    function discardText() {
        // A waiting change may have been sent, and only the reply lost.
        const known = change.refusal ? t('sync.discardRefused') : t('sync.discardWaiting');
        const others = dependentsOf(store.getState().replica, change.id);
        if (others.length === 0) return known;
        const named = others.slice(0, MOST_NAMED).map((other) =>
            Object.values(describeChange(records, other, language))
                .filter(Boolean)
                .join(' · '),
        );
        const more = others.length > MOST_NAMED ? ['…'] : [];
        return [known, '', t('sync.discardOthers', { count: others.length }), ...named, ...more].join('\n');
    }

    async function askToDiscard() {
        const question = {
            title: t('sync.discardTitle'),
            text: discardText(),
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
            {change.refusal && (
                <Notice tone="danger" title={t('sync.refused')} text={errorText({ code: change.refusal.error })} />
            )}
            {!change.refusal && !inReview && <Notice tone="warning" icon="clock" text={t('sync.waiting')} />}
            <ButtonRow>
                {!inReview && (
                    <PillButton
                        compact
                        variant="outlined"
                        title={t('common.tryAgain')}
                        onPress={() => act(retryChange(change.id))}
                        className="grow"
                    />
                )}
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
