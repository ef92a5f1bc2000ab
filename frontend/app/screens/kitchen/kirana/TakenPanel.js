import { takenFor } from '@catering/domain/rules/requirements.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

/** What a booking really took from the godown, and the offer to match it to the booking as it is now. */
export default function TakenPanel({ booking, onMatch }) {
    const { t, format } = useLanguage();
    const lines = sortByText(takenFor(useRecords(), booking), (line) => format.name(line.ingredient));

    return (
        <>
            {lines.some(({ taken, needed }) => taken !== needed) && (
                <Notice tone="warning" text={t('kirana.takenDiffers')}>
                    <PillButton compact variant="outlined" title={t('kirana.matchTaken')} onPress={onMatch} />
                </Notice>
            )}
            <Panel flush title={t('kirana.taken')} icon="package">
                {lines.map(({ ingredient, taken, needed }) => (
                    <ListRow
                        key={ingredient.id}
                        title={format.name(ingredient)}
                        detail={
                            taken !== needed &&
                            t('kirana.needsNow', { amount: format.quantity(needed, ingredient.unit) })
                        }
                        value={format.quantity(taken, ingredient.unit)}
                    />
                ))}
            </Panel>
        </>
    );
}
