import { addDays } from '@catering/domain/values/day.js';
import ChipRow from '../../../components/ChipRow.js';
import { Box } from '../../../components/elements';
import DayField from '../../../components/fields/DayField.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import ContactButton from '../../../parts/ContactButton.js';
import { useToday } from '../../../store/hooks.js';
import { fillFromContact, nameAndPhone } from '../customers/inputs.js';

export default function CallNotePage({ route }) {
    const { t } = useLanguage();
    const id = route.params?.callNoteId;
    return (
        <RecordFormPage
            table="call_note"
            id={id}
            title={id ? t('calls.note') : t('calls.add')}
            inputs={[
                ...nameAndPhone(t),
                { name: 'note', label: t('common.note'), hint: t('calls.noteHint'), multiline: true },
                { name: 'call_back_on', label: t('calls.callBackOn'), as: CallBackField },
            ]}
            renderFirst={(form) => !id && <ContactButton onPick={fillFromContact(form)} />}
        />
    );
}

function CallBackField({ definition, ...dayProps }) {
    const { t } = useLanguage();
    const today = useToday();
    const { label, value, onChange } = dayProps;
    const usual = [
        { value: addDays(today, 1), title: t('format.tomorrow') },
        { value: addDays(today, 7), title: t('calls.inAWeek') },
    ];
    return (
        <Box className="gap-2">
            <DayField optional today={today} {...dayProps} />
            <ChipRow label={label} options={usual} value={value} onChange={onChange} />
        </Box>
    );
}
