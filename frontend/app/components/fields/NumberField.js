import { useLanguage } from '../../i18n/useLanguage.js';
import { Box } from '../elements';
import Words from '../Words.js';
import DigitsField from './DigitsField.js';

/** Keeps whatever is typed; the form reads it and names any fault. */
export default function NumberField({
    whole = false,
    prefix = null, // the rupee sign
    suffix = null, // a unit
    ...fieldProps
}) {
    const { format } = useLanguage();
    return (
        <DigitsField
            inputMode={whole ? 'numeric' : 'decimal'}
            lead={prefix && <Words tone="muted">{format.currency(prefix)}</Words>}
            trail={
                suffix && (
                    <Box className="pr-4">
                        <Words tone="muted">{suffix}</Words>
                    </Box>
                )
            }
            {...fieldProps}
        />
    );
}
