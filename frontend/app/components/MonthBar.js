import { addMonths, monthOf } from '@catering/domain/values/day.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { Box } from './elements';
import PillButton from './PillButton.js';
import RoundButton from './RoundButton.js';
import Words from './Words.js';

export default function MonthBar({
    month, // YYYY-MM
    today,
    onChange,
    onToday = null, // in place of going to today's month
    todayTitle = null, // "Today" unless given
}) {
    const { t, format } = useLanguage();
    return (
        <Box className="flex-row flex-wrap items-center justify-end gap-2">
            <Words role="heading" aria-live="polite" variant="heading" tone="brand" className="grow">
                {format.month(month)}
            </Words>
            <Box className="flex-row items-center gap-1.5">
                <RoundButton
                    icon="chevron-left"
                    label={t('common.previousMonth')}
                    onPress={() => onChange(addMonths(month, -1))}
                />
                <PillButton
                    compact
                    variant="outlined"
                    title={todayTitle ?? t('common.today')}
                    onPress={onToday ?? (() => onChange(monthOf(today)))}
                />
                <RoundButton
                    icon="chevron-right"
                    label={t('common.nextMonth')}
                    onPress={() => onChange(addMonths(month, 1))}
                />
            </Box>
        </Box>
    );
}
