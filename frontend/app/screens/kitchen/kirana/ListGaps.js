import { namesOfLine } from '@catering/domain/rules/bill.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import { choiceWords } from '../../../documents/kirana.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

/** What a list of ingredients leaves out. Each row leads to where it is mended. */
export default function ListGaps({
    list: { missing, uncounted, openChoices }, // from kiranaOf or fullListOf
}) {
    const kit = useLanguage();
    const { t, format } = kit;
    const records = useRecords();
    const navigation = useNavigation();
    const edit = (bookingId) => () => navigation.navigate('EditBooking', { bookingId });

    return (
        <>
            <Gap title={t('kirana.recipeMissing')}>
                {missing.map(({ dish, plates }) => (
                    <ListRow
                        key={dish.id}
                        title={format.name(dish)}
                        detail={t('kirana.notCounted', { count: plates })}
                        onPress={() => navigation.navigate('Recipe', { menuItemId: dish.id })}
                    />
                ))}
            </Gap>
            <Gap title={t('kirana.uncounted')}>
                {uncounted.map((line) => (
                    <ListRow
                        key={line.id}
                        title={format.name(namesOfLine(records, line))}
                        detail={line.menu_item_id ? t('kirana.needsPlates') : t('kirana.needsDish')}
                        onPress={edit(line.booking_id)}
                    />
                ))}
            </Gap>
            <Gap title={t('kirana.openChoices')}>
                {openChoices.map(({ booking, ...choice }) => (
                    <ListRow
                        key={booking.id + choice.category.id}
                        title={choiceWords(kit, choice)}
                        detail={`${customerOf(records, booking).name} · ${format.day(booking.event_date)}`}
                        onPress={edit(booking.id)}
                    />
                ))}
            </Gap>
        </>
    );
}

function Gap({ title, children: rows }) {
    if (rows.length === 0) return null;
    return (
        <Panel flush title={title} icon="alert">
            {rows}
        </Panel>
    );
}
