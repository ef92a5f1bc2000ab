import { useDispatch, useSelector } from 'react-redux';
import { putOffLostRecords, takeLostRecords } from '../../../commands/lostRecords.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import { selectLostOwner } from '../../../store/selectors.js';
import GatePage from './GatePage.js';

export default function LostRecordsGate() {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const act = useAction();
    const email = useSelector((state) => state.phone.kept[selectLostOwner(state)]?.email);
    return (
        <GatePage icon="database" title={t('account.lostTitle')} hint={t('account.lostText', { email })}>
            <PillButton title={t('account.takeLost')} onPress={() => act(takeLostRecords(), t('account.tookLost'))} />
            <PillButton variant="link" title={t('account.notNow')} onPress={() => dispatch(putOffLostRecords())} />
        </GatePage>
    );
}
