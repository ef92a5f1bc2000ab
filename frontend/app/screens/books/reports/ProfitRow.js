import FactRow from '../../../components/FactRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/** A profit or a loss, told by its word and sign as well as its colour. */
export default function ProfitRow({ profit }) {
    const { t, format } = useLanguage();
    const [label, tone] = profit < 0 ? [t('reports.loss'), 'danger'] : [t('reports.profit'), 'success'];
    return <FactRow weight="total" tone={tone} label={label} value={format.money(profit)} />;
}
