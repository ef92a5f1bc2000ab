import { useNavigation, useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/** Says why a phone is signed out, and what it still holds. */
export default function KeptNotices() {
    const { t } = useLanguage();
    const kept = useSelector((state) => state.phone.kept);
    const wasDeleted = useSelector((state) => state.phone.wasDeleted);
    return (
        <>
            {wasDeleted && <Notice icon="trash" text={t('auth.wasDeleted')} />}
            {Object.entries(kept).map(([ownerId, copy]) => (
                <KeptNotice key={ownerId} {...copy} />
            ))}
        </>
    );
}

function KeptNotice({ email, standing }) {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const isSigningUp = useRoute().name === 'SignUp';
    if (standing === 'unconfirmed') return <Notice text={t('auth.unconfirmed', { email })} />;
    if (standing === 'refused' || standing === 'lockedOut')
        return <Notice tone="warning" icon="lock" text={t('auth.lockedOut', { email })} />;
    if (standing !== 'lost') return null;
    return (
        <Notice tone="warning" text={t('auth.lost', { email })}>
            {!isSigningUp && (
                <PillButton
                    compact
                    variant="outlined"
                    title={t('auth.makeNew')}
                    onPress={() => navigation.navigate('SignUp')}
                />
            )}
        </Notice>
    );
}
