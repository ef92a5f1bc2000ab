import { hasUsedStock, requirementOf } from '@catering/domain/rules/requirements.js';
import { postStockUse } from '../../../commands/stock.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import BookingTabs from '../../../parts/BookingTabs.js';
import useAskingIfNegative from '../godown/useAskingIfNegative.js';
import MissingPage from '../../../pages/MissingPage.js';
import Page from '../../../pages/Page.js';
import useAction from '../../../pages/useAction.js';
import MissingRecipes from './MissingRecipes.js';
import NeededList from './NeededList.js';

export default function RequirementPage({ route, navigation }) {
    const { t, format } = useLanguage();
    const act = useAction();
    const asking = useAskingIfNegative();
    const { bookingId } = route.params;
    const records = useRecords();
    const booking = records.get('booking', bookingId);
    if (!booking) return <MissingPage />;
    const { lines, missing } = requirementOf(records, [booking]);
    const isUsed = hasUsedStock(records, booking);
    const isCancelled = booking.status === 'cancelled';
    const compare = () => navigation.navigate('BookingKirana', { bookingId });

    return (
        <Page
            title={format.eventName(booking)}
            footer={
                !isCancelled && !isUsed && <PillButton icon="checklist" title={t('kirana.compare')} onPress={compare} />
            }
        >
            <BookingTabs bookingId={bookingId} current="BookingIngredients" />
            {isCancelled && <Notice text={t('kirana.cancelled')} />}
            {isUsed && <Notice tone="success" text={t('kirana.stockUsed')} />}
            {booking.status === 'completed' && !isUsed && lines.length > 0 && (
                <Notice text={t('kirana.stockNotUsed')}>
                    <PillButton
                        compact
                        variant="outlined"
                        title={t('kirana.useStock')}
                        onPress={() => act(asking(postStockUse)({ id: bookingId }), t('common.saved'))}
                    />
                </Notice>
            )}
            {lines.length > 0 && (
                <Panel title={t('kirana.neededFor', { count: booking.headcount })} icon="beaker">
                    <NeededList lines={lines} />
                </Panel>
            )}
            <MissingRecipes missing={missing} />
        </Page>
    );
}
