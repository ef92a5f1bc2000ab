import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import ButtonRow from '../components/ButtonRow.js';
import Notice from '../components/Notice.js';
import PillButton from '../components/PillButton.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { choosePhoto, readPhoto } from '../services/camera.js';
import { takeInterruptedPhoto } from '../services/interruptedPhoto';

const SOURCES = { camera: 'device-camera', gallery: 'image' };
const AS_IT_IS = (work) => work;

/** Camera and gallery, with whatever goes wrong told below them. */
export default function PhotoButtons({
    onPhoto, // given a JPEG's bytes; may reject with a Refusal
    during = AS_IT_IS, // given the promise of choosing and handing on a photo, which it returns
}) {
    const { t, errorText } = useLanguage();
    const route = useRoute();
    const [fault, setFault] = useState(null);

    async function take(reading) {
        const bytes = await reading;
        if (bytes) await onPhoto(bytes);
    }

    const handOn = (reading) => during(take(reading)).catch(setFault);

    function choose(source) {
        setFault(null);
        return handOn(choosePhoto(source, route));
    }

    useEffect(() => {
        const uri = takeInterruptedPhoto(route.name);
        if (uri) handOn(readPhoto(uri));
    });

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
