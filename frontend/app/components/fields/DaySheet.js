import { addMonths, monthOf } from '@catering/domain/values/day.js';
import { useState } from 'react';
import { useLanguage } from '../../i18n/useLanguage.js';
import ButtonRow from '../ButtonRow.js';
import { Box, ScrollBox } from '../elements';
import MonthBar from '../MonthBar.js';
import MonthGrid from '../MonthGrid.js';
import PillButton from '../PillButton.js';
import Sheet from '../Sheet.js';

// The app's own calendar: Android's date dialog takes neither the app's language nor its theme, and cannot mark busy days.
export default function DaySheet({
    title,
    value = null,
    today,
    opensAt = null, // a day whose month shows first, while there is no value
    onChoose,
    onClose,
    statusesOn = undefined, // day => the statuses of its bookings
}) {
    const { t } = useLanguage();
    const [month, setMonth] = useState(monthOf(value || opensAt || today));
    const yearButton = (buttonTitle, months) => (
        <PillButton
            compact
            variant="link"
            title={buttonTitle}
            className="grow"
            onPress={() => setMonth(addMonths(month, months))}
        />
    );

    return (
        <Sheet title={title} onClose={onClose}>
            <ScrollBox contentContainerClassName="gap-3 px-1.5 py-4">
                <Box className="px-3">
                    <MonthBar month={month} today={today} onChange={setMonth} onToday={() => onChoose(today)} />
                </Box>
                <MonthGrid month={month} today={today} chosen={value} onChoose={onChoose} statusesOn={statusesOn} />
                <ButtonRow>
                    {yearButton(t('common.previousYear'), -12)}
                    {yearButton(t('common.nextYear'), 12)}
                </ButtonRow>
            </ScrollBox>
        </Sheet>
    );
}
