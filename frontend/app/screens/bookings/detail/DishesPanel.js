import { dishesOf } from '@catering/domain/rules/pricing.js';
import Panel from '../../../components/Panel.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import BookedDishes from '../../kitchen/menu/BookedDishes.js';

export default function DishesPanel({ booking }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const dishes = dishesOf(records, booking);
    const chosenPackage = booking.package_id && records.stored('package', booking.package_id);
    if (dishes.length === 0 && !chosenPackage) return null;

    return (
        <Panel folds title={t('detail.menu')} icon="book">
            {chosenPackage && (
                <Words variant="strong">{t('papers.package', { name: format.name(chosenPackage) })}</Words>
            )}
            <BookedDishes dishes={dishes} />
        </Panel>
    );
}
