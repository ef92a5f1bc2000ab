import { customerOf } from '@catering/domain/rules/customers.js';
import { clashesOf } from '@catering/domain/rules/staffing.js';
import Notice from '../../../components/Notice.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

export default function ClashNotice({ staffId, booking }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const others = clashesOf(records, staffId, booking).map((other) =>
        [customerOf(records, other).name, other.start_time && format.time(other.start_time)].filter(Boolean).join(', '),
    );
    return others.length > 0 ? <Notice tone="warning" title={t('staff.clash')} text={others.join('\n')} /> : null;
}
