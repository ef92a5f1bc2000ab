import { useLanguage } from '../../../i18n/useLanguage.js';
import Page from '../../../pages/Page.js';
import FullCopyPanel from './FullCopyPanel.js';
import SheetsPanel from './SheetsPanel.js';

export default function ExportPage() {
    const { t } = useLanguage();
    return (
        <Page title={t('exporting.title')}>
            <SheetsPanel />
            <FullCopyPanel />
        </Page>
    );
}
