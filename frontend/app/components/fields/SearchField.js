import { useLanguage } from '../../i18n/useLanguage.js';
import Glyph from '../Glyph.js';
import RoundButton from '../RoundButton.js';
import TextField from './TextField.js';

export default function SearchField({ value, onChange, placeholder = null }) {
    const { t } = useLanguage();
    return (
        <TextField
            label={t('common.search')}
            hidesLabel
            placeholder={placeholder ?? t('common.search')}
            value={value}
            onChange={onChange}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            lead={<Glyph name="search" tone="muted" size={18} />}
            trail={
                !!value && (
                    <RoundButton variant="bare" icon="x" label={t('common.clearTyping')} onPress={() => onChange('')} />
                )
            }
        />
    );
}
