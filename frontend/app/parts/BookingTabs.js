import { useNavigation } from '@react-navigation/native';
import ChipRow from '../components/ChipRow.js';
import { useLanguage } from '../i18n/useLanguage.js';

/** Each tab is a screen with a link of its own; Back from Ingredients leads to Details. */
export default function BookingTabs({
    bookingId,
    current, // the route's name
}) {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const options = [
        { value: 'Booking', title: t('detail.details') },
        { value: 'BookingIngredients', title: t('ingredients.title') },
    ];
    const open = (screen) => navigation[screen === 'Booking' ? 'popTo' : 'navigate'](screen, { bookingId });
    return <ChipRow role="tab" label={t('table.booking')} options={options} value={current} onChange={open} />;
}
