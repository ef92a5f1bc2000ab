import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit';
import { TSpan } from 'react-native-svg';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { usePalette } from '../../../theme/palette.js';

const HEIGHT = 200;
const BAR_PERCENTAGE = 0.7;
const BAR_WIDTH = 32 * BAR_PERCENTAGE;
const LABEL = { fontFamily: 'Mukta-Bold', fontSize: 12 };
// A figure starts at the end of its bar, and moves clear of it.
const SHIFT = { overProfit: -2, underLoss: 13 };

// Six figures fit a small phone only without their unit, so they share one, named below the chart.
const UNITS = { crore: 10_000_000, lakh: 100_000, thousand: 1000, rupee: 1 };

/** Profit by month. Each bar carries its own figure, in place of an axis; a loss hangs below the others. */
export default function ProfitChart({
    months, // from lastSixMonths
}) {
    const { t, format } = useLanguage();
    const { colors } = usePalette();
    const [width, setWidth] = useState(0);
    const profits = months.map(({ profit }) => profit);
    const largest = Math.max(1, ...profits.map(Math.abs));
    const unit = Object.keys(UNITS).find((name) => largest >= UNITS[name]);
    const places = largest < 10 * UNITS[unit] ? 2 : 1;
    const barColors = profits.map((profit) => () => (profit < 0 ? colors.danger : colors.success));
    const figureOf = (profit) => (
        <TSpan dy={profit < 0 ? SHIFT.underLoss : SHIFT.overProfit}>
            {format.number(Number((profit / UNITS[unit]).toFixed(places)))}
        </TSpan>
    );

    return (
        <View
            role="img"
            aria-label={months.map(({ month, profit }) => `${format.month(month)}: ${format.money(profit)}`).join(', ')}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={{ minHeight: HEIGHT }}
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
                        formatTopBarValue: figureOf,
                        propsForLabels: LABEL,
                        propsForTopLabels: LABEL,
                    }}
                    fromZero
                    flatColor
                    withCustomBarColorFromData
                    showValuesOnTopOfBars
                    showBarTops={false}
                    xLabelsOffset={5}
                    withHorizontalLabels={false}
                    withInnerLines={false}
                />
            )}
            <Words variant="small" tone="muted" className="text-center">
                {t(`reports.chartUnit.${unit}`)}
            </Words>
        </View>
    );
}
