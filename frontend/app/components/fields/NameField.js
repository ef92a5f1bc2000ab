import { otherName } from '@catering/domain/values/food/otherName.js';
import { hasDevanagari } from '@catering/domain/values/plainText.js';
import { useState } from 'react';
import { useLanguage } from '../../i18n/useLanguage.js';
import { Box } from '../elements';
import PillButton from '../PillButton.js';
import TextField from './TextField.js';

/** One of a record's two names. While it is empty, it offers what the other name would be in its language. */
export default function NameField({
    language, // of this field: 'en' or 'mr'
    from, // what the other field holds
    table = 'menu_item', // what is being named
    value,
    onChange,
    ...fieldProps
}) {
    const { t } = useLanguage();
    const [accepted, setAccepted] = useState(null);
    const isInOtherScript = !!from && hasDevanagari(from) === (language === 'en');
    // An accepted offer goes stale when the other name is corrected; the owner's own words never do.
    const offer = isInOtherScript && (!value.trim() || value === accepted) ? otherName(from, table) : '';

    function accept() {
        setAccepted(offer);
        onChange(offer);
    }

    return (
        <Box className="gap-2">
            <TextField value={value} onChange={onChange} {...fieldProps} />
            {!!offer && offer !== value && (
                <PillButton
                    variant="outlined"
                    compact
                    icon="check"
                    title={t('common.useName', { name: offer })}
                    onPress={accept}
                    className="self-start"
                />
            )}
        </Box>
    );
}
