import DayField from '../../../components/fields/DayField.js';
import { daySheetPaper } from '../../../documents/sheet.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { dayIn } from '../../../pages/linkParameters.js';
import { useToday } from '../../../store/hooks.js';
import PaperSender from './PaperSender.js';

export default function DaySheetPage({ route, navigation }) {
    const { t } = useLanguage();
    const today = useToday();
    const day = dayIn(route.params?.day) ?? today;
    return (
        <PaperSender
            title={t('sender.title.daySheet')}
            emptyText={t('sender.none.daySheet')}
            make={(context) => daySheetPaper({ ...context, day })}
        >
            <DayField
                label={t('common.date')}
                value={day}
                today={today}
                onChange={(chosen) => navigation.setParams({ day: chosen })}
            />
        </PaperSender>
    );
}
