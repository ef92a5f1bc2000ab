import { sharesOf } from '@catering/domain/rules/occasion.js';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import StatusTag from '../../../components/StatusTag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

/** Each function of the occasion, with what it adds to the account above. */
export default function FunctionsPanel({ booking }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const shares = sharesOf(useRecords(), booking);
    if (shares.length === 1) return null;

    return (
        <Panel flush title={t('detail.allFunctions')} icon="stack">
            {shares.map(({ booking: one, status, total, isCounted }) => {
                const isShown = one.id === booking.id;
                return (
                    <ListRow
                        key={one.id}
                        title={format.eventName(one)}
                        detail={[format.shortDay(one.event_date), format.time(one.start_time)]
                            .filter(Boolean)
                            .join(' · ')}
                        value={status === 'cancelled' ? null : format.money(total)}
                        valueTone={isCounted ? 'ink' : 'muted'}
                        valueDetail={isShown ? t('detail.thisFunction') : null}
                        onPress={isShown ? null : () => navigation.push('Booking', { bookingId: one.id })}
                    >
                        <StatusTag status={status} />
                    </ListRow>
                );
            })}
        </Panel>
    );
}
