import { useState } from 'react';
import { View } from 'react-native';
import BarChart from 'react-native-chart-kit/dist/BarChart.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { usePalette } from '../../theme/palette.js';

const HEIGHT = 200;
const BAR_PERCENTAGE = 0.7;
const BAR_WIDTH = 32 * BAR_PERCENTAGE;
const LABEL = { fontFamily: 'Mukta-Bold', fontSize: 12 };

/** Profit by month. Each bar carries its own figure, in place of an axis; a loss hangs below the others. */
export default function ProfitChart({
    months, // from lastSixMonths
}) {
    const { format } = useLanguage();
    const { colors } = usePalette();
    const [width, setWidth] = useState(0);
    const profits = months.map(({ profit }) => profit);
    const barColors = profits.map((profit) => () => (profit < 0 ? colors.danger : colors.success));

    return (
        <View
            role="img"
            aria-label={months.map(({ month, profit }) => `${format.month(month)}: ${format.money(profit)}`).join(', ')}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={{ height: HEIGHT }}
        >
            {width > 0 && (
                <BarChart
                    width={width}
                    height={HEIGHT}
                    data={{
                        labels: months.map(({ month }) => format.shortMonth(month)),
                        datasets: [{ data: profits, colors: barColors }],
                    }}
                    // The library's `paddingRight` is the room before the first bar; this much centres the six.
                    style={{ paddingRight: Math.max(0, width / 12 - BAR_WIDTH) }}
                    chartConfig={{
                        color: () => colors.ink,
                        backgroundGradientFrom: colors.surface,
                        backgroundGradientTo: colors.surface,
                        barPercentage: BAR_PERCENTAGE,
                        formatTopBarValue: format.moneyShort,
                        propsForLabels: LABEL,
                        propsForTopLabels: { ...LABEL, dy: -2 },
                    }}
                    fromZero
                    flatColor
                    withCustomBarColorFromData
                    showValuesOnTopOfBars
                    withHorizontalLabels={false}
                    withInnerLines={false}
                />
            )}
        </View>
    );
}
