import { Image } from 'expo-image';
import { useState } from 'react';
import FieldFrame from '../../../components/fields/FieldFrame.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { chooseLogo } from '../../../services/logo.js';

// White in every theme, as the paper is.
const ON_PAPER = { height: 96, backgroundColor: 'white' };

/** A FormField input whose value is a small picture. It needs no network. */
export default function LogoField({ label, value, onChange, error }) {
    const { t, errorText } = useLanguage();
    const [fault, setFault] = useState(null);

    function choose() {
        setFault(null);
        return chooseLogo().then((logo) => onChange(logo ?? ''), setFault);
    }

    return (
        <FieldFrame label={label} error={error || errorText(fault)}>
            {value ? (
                <>
                    <Image
                        source={{ uri: value }}
                        alt={label}
                        accessibilityLabel={label}
                        contentFit="contain"
                        style={ON_PAPER}
                    />
                    <PillButton
                        compact
                        variant="link"
                        icon="trash"
                        title={t('business.removeLogo')}
                        onPress={() => onChange('')}
                    />
                </>
            ) : (
                <PillButton compact variant="outlined" icon="image" title={t('business.chooseLogo')} onPress={choose} />
            )}
        </FieldFrame>
    );
}
