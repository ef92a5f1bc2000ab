import { useLanguage } from '../i18n/useLanguage.js';
import Words from './Words.js';

/** Sets what is only like a search apart from what the search found. */
export default function SimilarHeading({ className = '' }) {
    const { t } = useLanguage();
    return (
        <Words role="heading" variant="label" tone="muted" className={className}>
            {t('common.similarNames')}
        </Words>
    );
}
