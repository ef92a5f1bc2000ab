import { standardText } from '@catering/domain/values/standardText.js';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { usePalette } from '../../theme/palette.js';
import { Box } from '../elements';
import FieldFrame from './FieldFrame.js';

// With a size that its text cannot change, and out of the row's flexbox, a key lays out only the input.
const ONE_LINE = 'min-h-11 web:h-[calc(1.625rem+16px)] web:[contain:strict]';

export default function TextField({
    label,
    value,
    onChange,
    error = null,
    hint = null,
    hidesLabel = false, // the label is then only the accessible name
    lead = null, // an element inside the pill, before the text
    trail = null, // and one after it
    multiline = false,
    onBlur = null,
    onFocus = null,
    ...inputProps
}) {
    const { colors, isDark } = usePalette();
    const [hasFocus, setFocus] = useState(false);
    // Text is mended only once the typing stops, since a keyboard loses its place in a word that changes under it.
    const shown = hasFocus || !value ? value : standardText(value);
    const border = error ? 'border-danger' : hasFocus ? 'border-brand' : 'border-outline';
    // The padding gives back what the thicker border takes, so the text does not move.
    const ring = hasFocus || error ? 'border-2 p-0' : 'border p-px';

    const track = (focused, listener) => () => {
        setFocus(focused);
        listener?.();
    };

    return (
        <FieldFrame label={hidesLabel ? null : label} error={error} hint={hint}>
            <Box
                className={`flex-row items-center bg-surface ${multiline ? 'rounded-xl' : 'rounded-full'} ${ring} ${border}`}
            >
                {lead && <Box className="pl-4">{lead}</Box>}
                <Box className="min-w-0 flex-1 web:block">
                    <TextInput
                        aria-label={label}
                        aria-invalid={!!error}
                        value={shown}
                        onChangeText={onChange}
                        onFocus={track(true, onFocus)}
                        onBlur={track(false, onBlur)}
                        multiline={multiline}
                        textAlignVertical={multiline ? 'top' : 'center'}
                        placeholderTextColor={colors.muted}
                        cursorColor={colors.brand}
                        keyboardAppearance={isDark ? 'dark' : 'light'}
                        className={`w-full py-2 pr-4 font-regular text-body text-ink placeholder:text-muted web:block web:!text-ink web:outline-none ${lead ? 'pl-2' : 'pl-4'} ${multiline ? 'min-h-24' : ONE_LINE}`}
                        {...inputProps}
                    />
                </Box>
                {trail}
            </Box>
        </FieldFrame>
    );
}
