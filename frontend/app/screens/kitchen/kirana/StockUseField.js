import { stockUseOf } from '@catering/domain/rules/requirements.js';
import TickField from '../../../components/fields/TickField.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import NeededList from './NeededList.js';

/** The offer to take a booking's ingredients from the godown, with the list folded away. Nothing, if it takes none. */
export default function StockUseField({
    booking, // with the plates served as they are typed
    value,
    onChange,
}) {
    const { t } = useLanguage();
    const lines = stockUseOf(useRecords(), booking);
    if (lines.length === 0) return null;
    return (
        <>
            <TickField label={t('kirana.useStock')} value={value} onChange={onChange} />
            {value && (
                <Panel folds startsShut title={t('tableCount.ingredient', { count: lines.length })} icon="beaker">
                    <NeededList lines={lines} />
                </Panel>
            )}
        </>
    );
}
