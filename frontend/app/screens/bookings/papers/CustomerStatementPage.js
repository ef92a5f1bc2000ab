import { customerById } from '@catering/domain/rules/customers.js';
import { addMonths, monthOf } from '@catering/domain/values/day.js';
import { ALL_TIME, monthPeriod } from '@catering/domain/values/period.js';
import { useState } from 'react';
import ChipRow from '../../../components/ChipRow.js';
import { customerStatementPaper } from '../../../documents/customerStatement.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { dayIn } from '../../../pages/linkParameters.js';
import MissingPage from '../../../pages/MissingPage.js';
import DayRange from '../../../parts/DayRange.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import PaperSender from './PaperSender.js';

export default function CustomerStatementPage({ route, navigation }) {
    const { t } = useLanguage();
    const customer = customerById(useRecords(), route.params.customerId);
    const month = monthOf(useToday());
    const [isChoosing, setChoosing] = useState(false);
    if (!customer || customer.deleted_at) return <MissingPage />;

    const [from, to] = [dayIn(route.params.from), dayIn(route.params.to)];
    const periods = {
        all: ALL_TIME,
        thisMonth: monthPeriod(month),
        lastMonth: monthPeriod(addMonths(month, -1)),
        chosen: { from, to },
    };
    const names = Object.keys(periods);
    const period = isChoosing ? 'chosen' : names.find((name) => periods[name].from === from && periods[name].to === to);
    const setDays = (days) => {
        const chosen = { from, to, ...days };
        navigation.setParams({ from: chosen.from ?? undefined, to: chosen.to ?? undefined });
    };
    const isBackwards = from && to && to < from;

    return (
        <PaperSender
            title={t('sender.title.statement')}
            emptyText={t('sender.none.statement')}
            make={(context) =>
                isBackwards ? null : customerStatementPaper({ ...context, customer, period: { from, to } })
            }
            customer={customer}
        >
            <ChipRow
                scrolls
                label={t('sender.period')}
                options={names.map((value) => ({ value, title: t(`sender.period.${value}`) }))}
                value={period}
                onChange={(name) => {
                    setChoosing(name === 'chosen');
                    setDays(periods[name]);
                }}
            />
            {period === 'chosen' && <DayRange from={from} to={to} onChange={setDays} />}
        </PaperSender>
    );
}
