import { useState } from 'react';
import { useLanguage } from '../../i18n/useLanguage.js';
import { Box } from '../elements';
import Glyph from '../Glyph.js';
import RoundButton from '../RoundButton.js';
import Tappable from '../Tappable.js';
import Words from '../Words.js';
import FieldFrame from './FieldFrame.js';

/** A field that shows its value and opens a sheet or dialog to change it. */
export default function OpenerField({
    label,
    text, // the value as shown; empty when there is none
    icon, // an Octicons name
    onClear = null, // given for an optional field
    error = null,
    hint = null,
    renderChooser, // close => the sheet or dialog
}) {
    const { t } = useLanguage();
    const [isOpen, setOpen] = useState(false);
    const shown = text || t('common.choose');

    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <Box
                className={`flex-row items-center rounded-3xl bg-surface ${error ? 'border-2 border-danger' : 'border border-outline p-px'}`}
            >
                <Tappable
                    aria-label={`${label}: ${shown}`}
                    onPress={() => setOpen(true)}
                    className="flex-1 flex-row items-center gap-2 px-4 py-1"
                >
                    <Glyph name={icon} size={18} />
                    <Words tone={text ? 'ink' : 'muted'}>{shown}</Words>
                </Tappable>
                {onClear && !!text && (
                    <RoundButton variant="bare" icon="x" label={t('common.clearField', { label })} onPress={onClear} />
                )}
            </Box>
            {isOpen && renderChooser(() => setOpen(false))}
        </FieldFrame>
    );
}
