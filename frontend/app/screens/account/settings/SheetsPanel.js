import { monthOf } from '@catering/domain/values/day.js';
import { ALL_TIME, financialYearOf, financialYearPeriod, monthPeriod } from '@catering/domain/values/period.js';
import { useState } from 'react';
import { View } from 'react-native';
import ChipRow from '../../../components/ChipRow.js';
import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import MonthBar from '../../../components/MonthBar.js';
import Panel from '../../../components/Panel.js';
import { SHEET_NAMES, sheetFile } from '../../../documents/exports.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useHandOver from '../../../pages/useHandOver.js';
import DayRange from '../../../parts/DayRange.js';
import { shareFile } from '../../../services/sharing';
import { useRecords, useToday } from '../../../store/hooks.js';

const YEARS_OFFERED = [0, 1, 2];

/** The spreadsheets, for all time, a month, an April-to-March year or any dates. */
export default function SheetsPanel() {
    const kit = useLanguage();
    const { t, format } = kit;
    const records = useRecords();
    const today = useToday();
    const handOver = useHandOver();
    const thisYear = financialYearOf(today);
    const [span, setSpan] = useState('all');
    const [month, setMonth] = useState(monthOf(today));
    const [year, setYear] = useState(thisYear);
    const [range, setRange] = useState(ALL_TIME);
    const periods = { all: ALL_TIME, month: monthPeriod(month), year: financialYearPeriod(year), range };
    const period = periods[span];
    const isBackwards = period.from && period.to && period.to < period.from;

    return (
        <Panel flush title={t('exporting.sheets')} icon="table">
            <View className="gap-3 p-4">
                <ChipRow
                    label={t('exporting.period')}
                    options={Object.keys(periods).map((value) => ({ value, title: t(`exporting.span.${value}`) }))}
                    value={span}
                    onChange={setSpan}
                />
                {span === 'month' && <MonthBar month={month} today={today} onChange={setMonth} />}
                {span === 'year' && (
                    <ChipRow
                        label={t('exporting.span.year')}
                        options={YEARS_OFFERED.map((back) => thisYear - back).map((value) => ({
                            value,
                            title: format.digits(`${value}–${String(value + 1).slice(2)}`),
                        }))}
                        value={year}
                        onChange={setYear}
                    />
                )}
                {span === 'range' && <DayRange {...range} onChange={(end) => setRange({ ...range, ...end })} />}
            </View>
            {!isBackwards &&
                SHEET_NAMES.map((sheet) => (
                    <ListRow
                        key={sheet}
                        lead={<Glyph name="download" />}
                        title={t(`exporting.sheet.${sheet}`)}
                        onPress={() => handOver(() => shareFile(sheetFile({ records, kit, today }, sheet, period)))}
                    />
                ))}
        </Panel>
    );
}
