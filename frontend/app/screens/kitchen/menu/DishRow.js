import ListRow from '../../../components/ListRow.js';
import VegMark from '../../../components/VegMark.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import DishPhoto from './DishPhoto.js';

/** Further props are ListRow's. */
export default function DishRow({ dish, ...rowProps }) {
    const { t, format } = useLanguage();
    return (
        <ListRow
            lead={
                <>
                    {!!dish.photo_key && <DishPhoto key={dish.photo_key} photoKey={dish.photo_key} />}
                    <VegMark veg={dish.veg} />
                </>
            }
            title={format.name(dish)}
            detail={dish.archived ? t('common.archived') : dish.price_per_plate ? null : t('menu.noPrice')}
            value={dish.price_per_plate ? format.money(dish.price_per_plate) : null}
            {...rowProps}
        />
    );
}
