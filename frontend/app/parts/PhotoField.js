import { useContext } from 'react';
import { useDispatch } from 'react-redux';
import { uploadPhoto } from '../commands/photos.js';
import FieldFrame from '../components/fields/FieldFrame.js';
import PillButton from '../components/PillButton.js';
import { FormWorkContext } from '../forms/formWork.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { keepPhoto } from '../services/photoFiles';
import Photo from './Photo.js';
import PhotoButtons from './PhotoButtons.js';

/** A FormField input whose value is a photo's key. Save waits for its upload, and stops if that fails. */
export default function PhotoField({ label, value, onChange }) {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const { waitFor } = useContext(FormWorkContext);

    async function upload(bytes) {
        const key = await dispatch(uploadPhoto(bytes));
        await keepPhoto(key, bytes);
        onChange(key);
    }

    return (
        <FieldFrame label={label}>
            {value ? (
                <>
                    <Photo key={value} photoKey={value} label={label} />
                    <PillButton
                        compact
                        variant="link"
                        icon="trash"
                        title={t('photos.remove')}
                        onPress={() => onChange('')}
                    />
                </>
            ) : (
                <PhotoButtons onPhoto={upload} during={waitFor} />
            )}
        </FieldFrame>
    );
}
