import { useState } from 'react';
import { useLanguage } from '../../i18n/useLanguage.js';
import RoundButton from '../RoundButton.js';
import TextField from './TextField.js';

export default function PasswordField({
    isNew = false, // lets a password manager offer to make one
    ...fieldProps
}) {
    const { t } = useLanguage();
    const [isShown, setShown] = useState(false);
    return (
        <TextField
            secureTextEntry={!isShown}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            trail={
                <RoundButton
                    variant="bare"
                    icon={isShown ? 'eye-closed' : 'eye'}
                    label={isShown ? t('common.hideTyping') : t('common.showTyping')}
                    onPress={() => setShown(!isShown)}
                />
            }
            {...fieldProps}
        />
    );
}
