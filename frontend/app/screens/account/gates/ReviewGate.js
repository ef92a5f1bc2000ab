import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { discardUnreviewed, endReview } from '../../../commands/outbox.js';
import EmptyState from '../../../components/EmptyState.js';
import { useFeedback } from '../../../components/feedback.js';
import LongList from '../../../components/LongList.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import { useOutbox } from '../../../store/hooks.js';
import { isUnreviewed } from '../../../store/replica.js';
import ChangeCard from '../changes/ChangeCard.js';

const renderChange = ({ item }) => (
    <View className="pb-4">
        <ChangeCard change={item} inReview />
    </View>
);

export default function ReviewGate() {
    const { t } = useLanguage();
    const { ask } = useFeedback();
    const act = useAction();
    const insets = useSafeAreaInsets();
    const changes = useOutbox().filter(isUnreviewed);
    const count = changes.length;

    async function askToDiscard() {
        const question = { title: t('sync.discardAllTitle'), text: t('sync.discardAllText'), variant: 'danger' };
        if (await ask({ ...question, confirmTitle: t('common.discard') })) await act(discardUnreviewed());
    }

    return (
        <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            <View className="w-full max-w-2xl flex-1 self-center">
                <LongList
                    rows={changes}
                    firstRows={5}
                    renderItem={renderChange}
                    contentContainerClassName="px-5"
                    ListHeaderComponent={
                        <EmptyState icon="shield-lock" title={t('sync.reviewTitle')} hint={t('sync.reviewText')} />
                    }
                />
                <View className="gap-1 border-t border-highlight bg-surface px-5 py-2">
                    <PillButton title={t('sync.sendReviewed', { count })} onPress={() => act(endReview())} />
                    <PillButton variant="link" compact title={t('sync.discardAll')} onPress={askToDiscard} />
                </View>
            </View>
        </View>
    );
}
