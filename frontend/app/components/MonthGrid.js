import { monthGrid } from '@catering/domain/values/day.js';
import { View } from 'react-native';
import { useLanguage } from '../i18n/useLanguage.js';
import { STATUS_LOOKS } from '../theme/tones.js';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';
import Words from './Words.js';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const NO_STATUSES = () => undefined;

/** Seven thumb-sized columns need 308 points, so on a small phone give it the page's whole width. */
export default function MonthGrid({
    month, // YYYY-MM
    today,
    chosen = null,
    onChoose,
    statusesOn = NO_STATUSES, // day => the distinct statuses of its bookings, if it has any
}) {
    const { format } = useLanguage();
    return (
        <View className="rounded-xl bg-surface py-2">
            <View aria-hidden className="flex-row pb-1">
                {WEEKDAYS.map((weekday) => (
                    <Words key={weekday} variant="label" tone="muted" className="flex-1 text-center">
                        {format.weekday(weekday)}
                    </Words>
                ))}
            </View>
            {monthGrid(month).map((week, row) => (
                <View key={row} className="flex-row">
                    {week.map((day, column) =>
                        day ? (
                            <DayCell
                                key={column}
                                day={day}
                                isToday={day === today}
                                isChosen={day === chosen}
                                statuses={statusesOn(day)}
                                onChoose={onChoose}
                            />
                        ) : (
                            <View key={column} className="flex-1 border-2 border-transparent" />
                        ),
                    )}
                </View>
            ))}
        </View>
    );
}

function DayCell({ day, isToday, isChosen, statuses = [], onChoose }) {
    const { t, format } = useLanguage();
    const isBusy = statuses.length > 0;
    const frame = isChosen ? 'border-brand bg-tint' : isToday ? 'border-highlight' : 'border-transparent';
    return (
        <Tappable
            aria-label={[format.fullDay(day), ...statuses.map((status) => t(`status.${status}`))].join(', ')}
            aria-current={isChosen ? 'date' : undefined}
            onPress={() => onChoose(day)}
            className={`flex-1 items-center rounded-lg border-2 ${frame} ${isBusy ? 'pb-0' : 'pb-4'}`}
        >
            <Words variant={isToday || isBusy ? 'strong' : 'body'} tone={isToday ? 'brand' : 'ink'}>
                {format.digits(Number(day.slice(8)))}
            </Words>
            {isBusy && (
                <View className="h-4 flex-row items-center gap-px">
                    {statuses.map((status) => (
                        <Glyph
                            key={status}
                            name={STATUS_LOOKS[status].icon}
                            tone={STATUS_LOOKS[status].tone}
                            size={12}
                        />
                    ))}
                </View>
            )}
        </Tappable>
    );
}
