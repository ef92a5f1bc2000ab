import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { openPhoto } from '../commands/photos.js';
import Notice from '../components/Notice.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { useSyncStatus } from '../store/hooks.js';
import { usePalette } from '../theme/palette.js';

/** A stored photo at the page's width. One that this phone has never shown needs internet, and comes when it is back. */
export default function Photo({ photoKey, label }) {
    const { t, errorText } = useLanguage();
    const { colors } = usePalette();
    const dispatch = useDispatch();
    const online = useSyncStatus('online');
    const [{ uri, fault }, setOutcome] = useState({});
    const [aspectRatio, setAspectRatio] = useState(1);

    useEffect(() => {
        dispatch(openPhoto(photoKey)).then(
            (found) => setOutcome({ uri: found }),
            (error) => setOutcome({ fault: error }),
        );
    }, [dispatch, photoKey, online]);

    if (fault) return <Notice tone="warning" icon="image" title={t('photos.notShown')} text={errorText(fault)} />;
    return (
        <View className="justify-center overflow-hidden rounded-lg bg-tint" style={{ aspectRatio }}>
            {uri ? (
                <Image
                    source={{ uri }}
                    alt={label}
                    accessibilityLabel={label}
                    cachePolicy="none"
                    style={{ flex: 1 }}
                    onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                />
            ) : (
                <ActivityIndicator aria-label={label} color={colors.brand} />
            )}
        </View>
    );
}
