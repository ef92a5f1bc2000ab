import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import LanguageChips from '../../../parts/LanguageChips.js';
import KeptNotices from './KeptNotices.js';

const LOGO = require('../../../assets/logo.png');
const LOGO_SIZE = { width: 160, height: 160 };

export default function WelcomePage({ navigation }) {
    const { t } = useLanguage();
    const insets = useSafeAreaInsets();

    return (
        <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            <ScrollView contentContainerClassName="grow p-5">
                <View className="w-full max-w-md grow items-center justify-evenly gap-6 self-center rounded-2xl bg-tint p-5">
                    <View className="max-w-full items-center gap-2">
                        <Image source={LOGO} style={LOGO_SIZE} aria-hidden />
                        <Words role="heading" variant="hero" className="text-center">
                            {t('common.appName')}
                        </Words>
                        <Words variant="strong" tone="brand" className="text-center">
                            {t('auth.tagline')}
                        </Words>
                    </View>
                    <LanguageChips />
                    <View className="w-full gap-3">
                        <KeptNotices />
                        <PillButton title={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
                        <PillButton
                            variant="outlined"
                            title={t('auth.signIn')}
                            onPress={() => navigation.navigate('SignIn')}
                        />
                    </View>
                </View>
            </ScrollView>
        </View>
    );
}
