import { dishesOf } from '@catering/domain/rules/bill.js';
import { openChoicesOf } from '@catering/domain/rules/packageChoices.js';
import { useNavigation } from '@react-navigation/native';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import BookedDishes from '../../kitchen/menu/BookedDishes.js';

export default function DishesPanel({ booking }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const dishes = dishesOf(records, booking);
    const chosenPackage = booking.package_id && records.stored('package', booking.package_id);
    const { party_brings_kirana: isLabourOnly, kitchen_note: note } = booking;
    if (dishes.length === 0 && !chosenPackage && !isLabourOnly && !note) return null;
    const open = openChoicesOf(records, booking);
    const leftOf = ({ category, left }) => t('bookingForm.choiceLeft', { name: format.name(category), number: left });

    return (
        <Panel folds title={t('detail.menu')} icon="book">
            {chosenPackage && (
                <Words variant="strong">{t('papers.package', { name: format.name(chosenPackage) })}</Words>
            )}
            {open.length > 0 && (
                <Notice tone="warning" title={t('bookingForm.stillToChoose')} text={open.map(leftOf).join('\n')}>
                    <PillButton
                        compact
                        variant="outlined"
                        title={t('bookingForm.chooseNow')}
                        onPress={() =>
                            navigation.navigate('EditBooking', { bookingId: booking.id, choosing: open[0].category.id })
                        }
                        className="self-start"
                    />
                </Notice>
            )}
            <BookedDishes dishes={dishes} />
            {isLabourOnly && (
                <Notice icon="package" title={t('bookingForm.labourOnly')} text={t('bookingForm.labourOnlyHint')} />
            )}
            {!!note && <Notice icon="note" title={t('bookingForm.kitchenNote')} text={note} />}
        </Panel>
    );
}
