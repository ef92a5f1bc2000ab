import { Box } from '../components/elements';
import DayField from '../components/fields/DayField.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { useToday } from '../store/hooks.js';

export default function DayRange({
    from, // a day, or null for no limit
    to,
    optional = true,
    onChange, // given `{ from }` or `{ to }`
}) {
    const { t } = useLanguage();
    const today = useToday();
    return (
        <Box className="gap-2">
            <DayField
                optional={optional}
                label={t('bookings.from')}
                value={from}
                today={today}
                onChange={(day) => onChange({ from: day })}
            />
            <DayField
                optional={optional}
                label={t('bookings.to')}
                value={to}
                today={today}
                onChange={(day) => onChange({ to: day })}
                error={from && to && to < from ? t('bookings.endsBeforeStart') : null}
            />
        </Box>
    );
}
