import { View } from 'react-native';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormFault from '../../../forms/FormFault.js';
import FormField from '../../../forms/FormField.js';
import LanguageChips from '../../../parts/LanguageChips.js';
import Page from '../../../pages/Page.js';
import { CAN_CHOOSE_SERVER } from '../../../services/serverAddress';
import KeptNotices from './KeptNotices.js';
import ServerField from './ServerField.js';

/** What the signed-out forms share: a title, the language picker, the email, one button and links. */
export default function CredentialsPage({
    form, // from useCredentialsForm
    title,
    submitTitle,
    links, // [{ title, onPress }]
    children, // the fields after the email
}) {
    const { t } = useLanguage();
    return (
        <Page>
            <View className="items-center gap-3 pb-2">
                <Words role="heading" variant="hero" tone="brand" className="text-center">
                    {title}
                </Words>
                <LanguageChips />
            </View>
            <KeptNotices />
            <FormField
                form={form}
                name="email"
                label={t('auth.email')}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
            />
            {children}
            {CAN_CHOOSE_SERVER && <ServerField form={form} />}
            <FormFault form={form} />
            <PillButton title={submitTitle} onPress={form.submit} className="mt-2" />
            <View>
                {links.map((link) => (
                    <PillButton key={link.title} variant="link" compact {...link} />
                ))}
            </View>
        </Page>
    );
}
