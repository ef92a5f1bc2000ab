import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import { recordsFile } from '../../../documents/exports.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { shareFile } from '../../../services/sharing';
import { useRecords, useToday } from '../../../store/hooks.js';
import Page from '../../../pages/Page.js';
import useHandOver from '../../../pages/useHandOver.js';
import SheetsPanel from './SheetsPanel.js';

export default function ExportPage() {
    const kit = useLanguage();
    const { t } = kit;
    const context = { records: useRecords(), kit, today: useToday() };
    const handOver = useHandOver();
    const row = (title, fileOf) => (
        <ListRow
            key={title}
            lead={<Glyph name="download" />}
            title={title}
            onPress={() => handOver(() => shareFile(fileOf()))}
        />
    );

    return (
        <Page title={t('exporting.title')}>
            <SheetsPanel />
            <Panel flush title={t('exporting.copy')} icon="database">
                {row(t('exporting.everything'), () => recordsFile(context))}
            </Panel>
        </Page>
    );
}
