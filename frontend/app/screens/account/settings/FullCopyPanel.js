import { writeFullCopy } from '@catering/domain/records/fullCopy.js';
import Refusal from '@catering/domain/records/Refusal.js';
import { LIMITS } from '@catering/domain/values/limits.js';
import { loadFullCopy } from '../../../commands/fullCopy.js';
import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import useHandOver from '../../../pages/useHandOver.js';
import { pickFile } from '../../../services/pickFile';
import { shareFile } from '../../../services/sharing';
import { useRecords, useToday } from '../../../store/hooks.js';

const loadFile = (file) => async (dispatch) => {
    if (file.size > LIMITS.fullCopyBytes) throw new Refusal('not_a_copy');
    await dispatch(loadFullCopy(await file.text()));
};

export default function FullCopyPanel() {
    const { t } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const handOver = useHandOver();
    const act = useAction();

    const share = () =>
        shareFile({ name: `records-${today}.json`, mimeType: 'application/json', content: writeFullCopy(records) });

    async function load() {
        const file = await pickFile();
        if (file) await act(loadFile(file), t('account.copyLoaded'));
    }

    return (
        <Panel flush title={t('exporting.copy')} icon="database">
            <ListRow
                lead={<Glyph name="download" />}
                title={t('exporting.everything')}
                detail={t('account.copyHint')}
                onPress={() => handOver(share)}
            />
            <ListRow
                lead={<Glyph name="upload" />}
                title={t('account.loadCopy')}
                detail={t('account.loadCopyHint')}
                onPress={load}
            />
        </Panel>
    );
}
