import { useState } from 'react';
import PillButton from '../../../components/PillButton.js';
import FormField from '../../../forms/FormField.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { defaultServer } from '../../../services/serverAddress';

/** Folded away while the build's own server is in use. */
export default function ServerField({ form }) {
    const { t } = useLanguage();
    const [isOpen, setOpen] = useState(() => !defaultServer() || !!form.getValues('server'));
    if (!isOpen)
        return <PillButton variant="link" compact title={t('auth.otherServer')} onPress={() => setOpen(true)} />;
    return (
        <FormField
            form={form}
            name="server"
            label={t('auth.server')}
            hint={defaultServer() ? t('auth.otherServerHint') : t('auth.serverHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
        />
    );
}
