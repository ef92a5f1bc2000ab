import { monthGrid } from '@catering/domain/values/day.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { STATUS_LOOKS } from '../theme/tones.js';
import { Box } from './elements';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';
import Words from './Words.js';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const NOTHING = () => undefined;
// Five digits do not fit a day's box on a small phone with large text.
const MOST_IN_FULL = 9999;

/** Seven thumb-sized columns need 308 points, so on a small phone give it the page's whole width. */
export default function MonthGrid({
    month, // YYYY-MM
    today,
    chosen = null,
    onChoose,
    statusesOn = NOTHING, // day => the distinct statuses of its bookings, if it has any
    platesOn = NOTHING, // day => its load, where that is to be shown
}) {
    const { format } = useLanguage();
    return (
        <Box className="rounded-xl bg-surface py-2">
            <Box aria-hidden className="flex-row pb-1">
                {WEEKDAYS.map((weekday) => (
                    <Words key={weekday} variant="label" tone="muted" className="flex-1 text-center">
                        {format.weekday(weekday)}
                    </Words>
                ))}
            </Box>
            {monthGrid(month).map((week, row) => (
                <Box key={row} className="flex-row">
                    {week.map((day, column) =>
                        day ? (
                            <DayCell
                                key={column}
                                day={day}
                                isToday={day === today}
                                isChosen={day === chosen}
                                statuses={statusesOn(day)}
                                plates={platesOn(day)}
                                onChoose={onChoose}
                            />
                        ) : (
                            <Box key={column} className="flex-1 border-2 border-transparent" />
                        ),
                    )}
                </Box>
            ))}
        </Box>
    );
}

function DayCell({ day, isToday, isChosen, statuses = [], plates = 0, onChoose }) {
    const { t, format } = useLanguage();
    const isBusy = statuses.length > 0;
    const frame = isChosen ? 'border-brand bg-tint' : isToday ? 'border-highlight' : 'border-transparent';
    const spoken = [
        format.fullDay(day),
        ...statuses.map((status) => t(`status.${status}`)),
        plates && t('bookings.plates', { count: plates }),
    ];
    const marks = (size) =>
        statuses.map((status) => (
            <Glyph key={status} name={STATUS_LOOKS[status].icon} tone={STATUS_LOOKS[status].tone} size={size} />
        ));
    const date = (
        <Words variant={isToday || isBusy ? 'strong' : 'body'} tone={isToday ? 'brand' : 'ink'}>
            {format.digits(Number(day.slice(8)))}
        </Words>
    );

    return (
        <Tappable
            aria-label={spoken.filter(Boolean).join(', ')}
            aria-current={isChosen ? 'date' : undefined}
            onPress={() => onChoose(day)}
            className={`flex-1 items-center rounded-lg border-2 ${frame} ${isBusy ? 'pb-0' : 'pb-4'}`}
        >
            {plates > 0 ? (
                <>
                    <Box className="flex-row items-center gap-px">
                        {date}
                        <Box>{marks(9)}</Box>
                    </Box>
                    <Words
                        variant="tiny"

                        className="-mt-0.5 self-stretch overflow-hidden rounded-md bg-highlight text-center"
                    >
                        {plates > MOST_IN_FULL
                            ? t('calendar.thousands', { number: Math.round(plates / 1000) })
                            : format.digits(plates)}
                    </Words>
                </>
            ) : (
                <>
                    {date}
                    {isBusy && <Box className="h-4 flex-row items-center gap-px">{marks(12)}</Box>}
                </>
            )}
        </Tappable>
    );
}
