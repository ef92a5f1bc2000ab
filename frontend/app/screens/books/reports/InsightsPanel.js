import { insightsOf } from '@catering/domain/rules/reports.js';
import { useMemo } from 'react';
import FactRow from '../../../components/FactRow.js';
import Panel from '../../../components/Panel.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

export default function InsightsPanel({ month }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const { count, averagePlates, topDishes, bestType } = useMemo(() => insightsOf(records, month), [records, month]);

    return (
        <Panel title={t('reports.insights')} icon="light-bulb">
            <FactRow label={t('reports.count')} value={format.number(count)} />
            {count > 0 && (
                <>
                    <FactRow label={t('reports.averagePlates')} value={format.number(averagePlates)} />
                    <FactRow
                        label={t('reports.bestType')}
                        value={`${t(`eventType.${bestType.key}`)} · ${format.money(bestType.size)}`}
                    />
                    <Words variant="label" tone="brand">
                        {t('reports.topDishes')}
                    </Words>
                    {topDishes.map(({ key, size }) => (
                        <FactRow
                            key={key}
                            label={format.name(records.stored('menu_item', key))}
                            value={t('tableCount.booking', { count: size })}
                        />
                    ))}
                </>
            )}
        </Panel>
    );
}
