import Tag from '../../../components/Tag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useToday } from '../../../store/hooks.js';

export default function InstalmentTag({
    instalment, // from nextInstalmentOf
}) {
    const { t } = useLanguage();
    const today = useToday();
    if (!instalment) return null;
    const { on: day, amount } = instalment;
    if (day > today) return <Tag tone="info" icon="clock" title={t('instalment.coming', { amount, day })} />;
    const title = day === today ? t('instalment.today', { amount }) : t('instalment.late', { amount, day });
    return <Tag tone="warning" icon="alert" title={title} />;
}
