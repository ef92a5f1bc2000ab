import { menuCandidates } from '@catering/domain/rules/suggestions.js';
import { useDispatch, useSelector } from 'react-redux';
import { keepDraft } from '../../../commands/drafts.js';
import { uploadPhoto } from '../../../commands/photos.js';
import EmptyState from '../../../components/EmptyState.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import { selectDraft } from '../../../store/selectors.js';
import PhotoButtons from '../../../parts/PhotoButtons.js';
import Page from '../../../pages/Page.js';
import JobStatus from '../ai/JobStatus.js';
import MenuReview from './MenuReview.js';
import useAiJob from '../ai/useAiJob.js';

// Reviewing 200 dishes takes a while, so the list is kept like any half-filled form.
const DRAFT = 'menuReview';

export default function MenuUploadPage({ navigation }) {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const records = useRecords();
    const candidates = useSelector((state) => selectDraft(state, DRAFT));
    const keep = (list) => dispatch(keepDraft(DRAFT, list));
    const job = useAiJob(({ categories }) => keep(menuCandidates(records, categories)));

    function read(bytes) {
        let input_key;
        job.start(async () => {
            if (!input_key) input_key = await dispatch(uploadPhoto(bytes));
            return { kind: 'menu_upload', input_key };
        });
    }

    if (candidates) return <MenuReview candidates={candidates} onChange={keep} />;
    return (
        <Page title={t('ai.menuUpload')}>
            <EmptyState icon="device-camera" title={t('ai.menuTitle')} hint={t('ai.menuHint')} />
            <JobStatus job={job} text={t('ai.reading')} />
            {!job.isRunning && (
                <>
                    <PhotoButtons onPhoto={read} />
                    <PillButton
                        compact
                        variant="link"
                        title={t('ai.byHand')}
                        onPress={() => navigation.replace('NewDish')}
                    />
                </>
            )}
        </Page>
    );
}
