import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormField from '../../../forms/FormField.js';
import Lines from './Lines.js';

/** What most bookings never need, as one folded row. */
export default function MorePanel({ form, lines, isUsed }) {
    const { t } = useLanguage();

    return (
        <Panel folds startsShut={!isUsed} title={t('lines.title')} icon="list-unordered">
            <Lines form={form} lines={lines} />
            <FormField
                form={form}
                name="party_brings_kirana"
                label={t('bookingForm.labourOnly')}
                hint={t('bookingForm.labourOnlyHint')}
            />
            <FormField
                form={form}
                name="kitchen_note"
                label={t('bookingForm.kitchenNote')}
                hint={t('bookingForm.kitchenNoteHint')}
                multiline
            />
        </Panel>
    );
}
