import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { keepDraft } from '../../../commands/drafts.js';
import { PHOTO_REVIEW, READING, readMenuPhoto } from '../../../commands/menuReading.js';
import { uploadPhoto } from '../../../commands/photos.js';
import EmptyState from '../../../components/EmptyState.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import Page from '../../../pages/Page.js';
import PhotoButtons from '../../../parts/PhotoButtons.js';
import { selectDraft } from '../../../store/selectors.js';
import JobStatus from '../ai/JobStatus.js';
import useAiJob from '../ai/useAiJob.js';
import MenuReview from './MenuReview.js';

export default function MenuUploadPage({ navigation }) {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const candidates = useSelector((state) => selectDraft(state, PHOTO_REVIEW));
    const photoBeingRead = useSelector((state) => selectDraft(state, READING)?.input_key);
    const keep = (list) => dispatch(keepDraft(PHOTO_REVIEW, list));
    const job = useAiJob(() => {}, readMenuPhoto);

    const takeUp = useEffectEvent(() => job.isRunning || job.start(() => photoBeingRead));
    useEffect(() => {
        if (photoBeingRead) takeUp();
    }, [photoBeingRead]);

    function read(bytes) {
        let input_key;
        job.start(async () => {
            if (!input_key) input_key = await dispatch(uploadPhoto(bytes));
            return input_key;
        });
    }

    function finish() {
        navigation.popTo('Tabs', { screen: 'Menu' });
        keep(undefined);
    }

    if (candidates) return <MenuReview candidates={candidates} onChange={keep} onSaved={finish} onRejected={finish} />;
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
                        title={t('ai.pasteList')}
                        onPress={() => navigation.replace('MenuPaste')}
                    />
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
