import { useNavigation } from '@react-navigation/native';
import Glyph from '../../components/Glyph.js';
import ListRow from '../../components/ListRow.js';
import Panel from '../../components/Panel.js';
import Tappable from '../../components/Tappable.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import BelowTheFold from '../../pages/BelowTheFold.js';
import { useToday } from '../../store/hooks.js';
import DuesSum from '../bookings/dues/DuesSum.js';
import useDues from '../bookings/dues/useDues.js';

const SHOWN = 3;

/** All that is owed, and the instalments whose day has come. */
export default function ToCollect() {
    const navigation = useNavigation();
    const dues = useDues();
    const openDues = () => navigation.navigate('Dues');

    return (
        <Panel flush>
            <Tappable onPress={openDues} className="flex-row items-center border-b border-tint pr-4">
                <DuesSum dues={dues} />
                <Glyph name="chevron-right" tone="muted" />
            </Tappable>
            <BelowTheFold>
                <Instalments dues={dues} onMore={openDues} />
            </BelowTheFold>
        </Panel>
    );
}

function Instalments({ dues: { instalments }, onMore }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const today = useToday();
    return (
        <>
            {instalments.slice(0, SHOWN).map(({ booking, customer, instalment: { on, amount } }) => (
                <ListRow
                    key={booking.id}
                    title={customer?.name}
                    detail={t('home.instalment', { when: format.relativeDay(on, today) })}
                    value={format.money(amount)}
                    valueTone={on < today ? 'danger' : 'brand'}
                    onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
                />
            ))}
            {instalments.length > SHOWN && (
                <ListRow title={t('home.moreInstalments', { count: instalments.length - SHOWN })} onPress={onMore} />
            )}
        </>
    );
}
