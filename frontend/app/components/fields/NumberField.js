import { View } from 'react-native';
import Words from '../Words.js';
import TextField from './TextField.js';

/** Keeps whatever is typed, in either kind of digit; the form reads it and names any fault. */
export default function NumberField({
    whole = false,
    prefix = null, // the rupee sign
    suffix = null, // a unit
    ...fieldProps
}) {
    return (
        <TextField
            inputMode={whole ? 'numeric' : 'decimal'}
            autoComplete="off"
            lead={prefix && <Words tone="muted">{prefix}</Words>}
            trail={
                suffix && (
                    <View className="pr-4">
                        <Words tone="muted">{suffix}</Words>
                    </View>
                )
            }
            {...fieldProps}
        />
    );
}
