import { amountOfLine } from '@catering/domain/rules/bill.js';
import { steppedQty, withLineMoved, withLineStepped } from '@catering/domain/rules/bookingLines.js';
import { memo } from 'react';
import { Box } from '../../../components/elements';
import FactRow from '../../../components/FactRow.js';
import Glyph from '../../../components/Glyph.js';
import RoundButton from '../../../components/RoundButton.js';
import Tappable from '../../../components/Tappable.js';
import Words from '../../../components/Words.js';
import { lineDetail } from '../../../i18n/billWords.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

// A browser would otherwise go over every line out of view again at each key.
const LAZILY_PAINTED = 'web:[contain-intrinsic-size:auto_7rem] web:[content-visibility:auto]';

// It takes plain values, since the form copies every line whenever one changes.
function LineRow({
    id,
    name,
    unit,
    qty,
    rate,
    isFirst,
    isLast,
    onChange, // takes `lines => lines`
    onEdit,
}) {
    const kit = useLanguage();
    const { t, format } = kit;
    const line = { unit, qty, rate };

    const stepper = (by, icon, label) => (
        <RoundButton
            icon={icon}
            label={label}
            disabled={!steppedQty(line, by)}
            onPress={() => onChange((lines) => withLineStepped(lines, id, by))}
        />
    );
    const mover = (by, icon, label, disabled) => (
        <RoundButton
            variant="bare"
            icon={icon}
            label={label}
            disabled={disabled}
            onPress={() => onChange((lines) => withLineMoved(lines, id, by))}
        />
    );

    return (
        <Box role="group" aria-label={name} className={`gap-1 border-b border-tint pb-3 ${LAZILY_PAINTED}`}>
            <Tappable onPress={() => onEdit(id)}>
                <FactRow weight="strong" label={name} value={format.money(amountOfLine(line))} />
                <Box className="flex-row items-center gap-2">
                    <Glyph name="pencil" size={14} />
                    <Words variant="small" tone="muted">
                        {lineDetail(kit, line) ?? t('lines.unit.lump')}
                    </Words>
                </Box>
            </Tappable>
            <Box className="flex-row flex-wrap items-center justify-between">
                <Box className="flex-row items-center gap-1">
                    {stepper(-1, 'dash', t('lines.less', { name }))}
                    <Words variant="strong" className="min-w-11 text-center">
                        {format.number(qty)}
                    </Words>
                    {stepper(1, 'plus', t('lines.more', { name }))}
                </Box>
                {!(isFirst && isLast) && (
                    <Box className="flex-row">
                        {mover(-1, 'arrow-up', t('lines.moveUp', { name }), isFirst)}
                        {mover(1, 'arrow-down', t('lines.moveDown', { name }), isLast)}
                    </Box>
                )}
            </Box>
        </Box>
    );
}

export default memo(LineRow);
