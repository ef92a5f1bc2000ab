import { daysBetween } from '@catering/domain/values/day.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Box } from '../../../components/elements';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Tag from '../../../components/Tag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useToday } from '../../../store/hooks.js';
import CallButton from '../../../parts/CallButton.js';
import InstalmentTag from '../bill/InstalmentTag.js';

function DueCard({
    entry, // one of duesOf's entries
}) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const today = useToday();
    const { booking, customer, functions, lastDay, overdue, due, total, instalment } = entry;
    const name = customer?.name;
    const events = format.list(functions.map(format.eventName));
    const open = (screen, params) => () => navigation.navigate(screen, { bookingId: booking.id, ...params });

    return (
        <Panel flush>
            <ListRow
                title={name}
                detail={`${events} · ${format.relativeDay(lastDay, today)}`}
                value={format.money(due)}
                valueTone={overdue ? 'danger' : 'ink'}
                valueDetail={t('dues.outOf', { total })}
                onPress={open('Booking')}
            >
                {overdue && (
                    <Tag
                        tone="danger"
                        icon="alert"
                        title={t('dues.overdueFor', { count: daysBetween(lastDay, today) })}
                    />
                )}
                <InstalmentTag instalment={instalment} />
            </ListRow>
            <Box className="flex-row flex-wrap">
                {customer && (
                    <CallButton
                        variant="link"
                        phone={customer.phone}
                        label={t('customers.call', { name })}
                        className="grow"
                    />
                )}
                <PillButton
                    compact
                    variant="link"
                    title={t('dues.remind')}
                    label={t('dues.remindWho', { name })}
                    onPress={open('Paper', { kind: 'reminder' })}
                    className="grow"
                />
                <PillButton
                    compact
                    variant="link"
                    title={t('dues.recordPayment')}
                    label={t('dues.recordPaymentFrom', { name })}
                    onPress={open('NewPayment')}
                    className="grow"
                />
            </Box>
        </Panel>
    );
}

export default memo(DueCard);
