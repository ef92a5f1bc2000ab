import { platesOf } from '@catering/domain/rules/bill.js';
import { fullListOf } from '@catering/domain/rules/kirana.js';
import { hasUsedStock } from '@catering/domain/rules/requirements.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { postStockUse } from '../../../commands/stock.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import MissingPage from '../../../pages/MissingPage.js';
import Page from '../../../pages/Page.js';
import useAction from '../../../pages/useAction.js';
import BookingTabs from '../../../parts/BookingTabs.js';
import { useRecords } from '../../../store/hooks.js';
import useAskingIfNegative from '../godown/useAskingIfNegative.js';
import ListGaps from './ListGaps.js';
import NeededList from './NeededList.js';
import TakenPanel from './TakenPanel.js';

export default function RequirementPage({ route, navigation }) {
    const { t, format } = useLanguage();
    const act = useAction();
    const asking = useAskingIfNegative();
    const { bookingId } = route.params;
    const records = useRecords();
    const booking = records.get('booking', bookingId);
    if (!booking) return <MissingPage />;
    const list = fullListOf(records, booking);
    const plates = platesOf(records, booking);
    const status = statusOf(records, booking);
    const isUsed = hasUsedStock(records, booking);
    const isLabourOnly = booking.party_brings_kirana;
    const takeStock = () => act(asking(postStockUse)({ id: bookingId }), t('common.saved'));
    const nextStep = isLabourOnly
        ? {
              icon: 'share-android',
              title: t('kirana.sendToParty'),
              onPress: () => navigation.navigate('Paper', { bookingId, kind: 'kirana' }),
          }
        : {
              icon: 'checklist',
              title: t('kirana.compare'),
              onPress: () => navigation.navigate('BookingKirana', { bookingId }),
          };

    return (
        <Page
            title={format.eventName(booking)}
            footer={status !== 'cancelled' && !isUsed && <PillButton {...nextStep} />}
        >
            <BookingTabs bookingId={bookingId} current="BookingIngredients" />
            {status === 'cancelled' && <Notice text={t('kirana.cancelled')} />}
            {status !== 'cancelled' && isLabourOnly && <Notice tone="info" text={t('kirana.labourOnly')} />}
            {status === 'completed' && !isUsed && !isLabourOnly && list.lines.length > 0 && (
                <Notice text={t('kirana.stockNotUsed')}>
                    <PillButton compact variant="outlined" title={t('kirana.useStock')} onPress={takeStock} />
                </Notice>
            )}
            {isUsed && <TakenPanel booking={booking} onMatch={takeStock} />}
            {!isUsed && list.lines.length > 0 && (
                <Panel
                    title={plates > 0 ? t('kirana.neededFor', { count: plates }) : t('ingredients.title')}
                    icon="beaker"
                >
                    <NeededList lines={list.lines} />
                </Panel>
            )}
            <ListGaps list={list} />
        </Page>
    );
}
