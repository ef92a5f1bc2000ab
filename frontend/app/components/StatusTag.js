import { useLanguage } from '../i18n/useLanguage.js';
import { STATUS_LOOKS } from '../theme/tones.js';
import Tag from './Tag.js';

export default function StatusTag({ status }) {
    const { t } = useLanguage();
    return <Tag title={t(`status.${status}`)} {...STATUS_LOOKS[status]} />;
}
