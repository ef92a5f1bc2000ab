import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Notice from '../components/Notice.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { usePalette } from '../theme/palette.js';
import usePhoto from './usePhoto.js';

/** A stored photo at the page's width. */
export default function Photo({ photoKey, label }) {
    const { t, errorText } = useLanguage();
    const { colors } = usePalette();
    const { uri, fault } = usePhoto(photoKey);
    const [aspectRatio, setAspectRatio] = useState(1);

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
