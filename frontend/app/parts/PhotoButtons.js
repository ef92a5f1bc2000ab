import { useState } from 'react';
import { Linking } from 'react-native';
import ButtonRow from '../components/ButtonRow.js';
import Notice from '../components/Notice.js';
import PillButton from '../components/PillButton.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { choosePhoto } from '../services/camera.js';

const SOURCES = { camera: 'device-camera', gallery: 'image' };
const AS_IT_IS = (work) => work;

/** Camera and gallery, with whatever goes wrong told below them. */
export default function PhotoButtons({
    onPhoto, // given a JPEG's bytes; may reject with a Refusal
    during = AS_IT_IS, // given the promise of choosing and handing on a photo, which it returns
}) {
    const { t, errorText } = useLanguage();
    const [fault, setFault] = useState(null);

    async function take(source) {
        const bytes = await choosePhoto(source);
        if (bytes) await onPhoto(bytes);
    }

    async function choose(source) {
        setFault(null);
        try {
            await during(take(source));
        } catch (error) {
            setFault(error);
        }
    }

    return (
        <>
            <ButtonRow>
                {Object.entries(SOURCES).map(([source, icon]) => (
                    <PillButton
                        key={source}
                        compact
                        variant="outlined"
                        icon={icon}
                        title={t(`photos.${source}`)}
                        onPress={() => choose(source)}
                        className="grow"
                    />
                ))}
            </ButtonRow>
            {fault && (
                <Notice tone="danger" title={t('photos.notAdded')} text={errorText(fault)}>
                    {fault.code === 'camera_denied' && (
                        <PillButton
                            compact
                            variant="outlined"
                            title={t('photos.openSettings')}
                            onPress={() => Linking.openSettings()}
                        />
                    )}
                </Notice>
            )}
        </>
    );
}
