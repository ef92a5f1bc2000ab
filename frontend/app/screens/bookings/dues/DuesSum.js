import { Box } from '../../../components/elements';
import Tag from '../../../components/Tag.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

// A longer figure would break in two on a small phone with large text.
const variantFor = ({ length }) => (length <= 10 ? 'hero' : length <= 13 ? 'title' : 'heading');

export default function DuesSum({
    dues, // from duesOf
}) {
    const { t, format } = useLanguage();
    const { count, total, overdueTotal } = dues;
    const figure = format.money(total);
    return (
        <Box className="shrink grow px-4 py-3">
            <Words variant="label" tone="brand">
                {t('dues.total')}
            </Words>
            <Words variant={variantFor(figure)}>{figure}</Words>
            <Box className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
                <Words variant="small" tone="muted">
                    {count ? t('dues.onBookings', { count }) : t('dues.none')}
                </Words>
                {overdueTotal > 0 && (
                    <Tag tone="danger" icon="alert" title={t('bookings.single.overdue', { amount: overdueTotal })} />
                )}
            </Box>
        </Box>
    );
}
