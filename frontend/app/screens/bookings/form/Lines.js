import { namesOfLine } from '@catering/domain/rules/bill.js';
import { startLine, withLine, withoutLine } from '@catering/domain/rules/bookingLines.js';
import { useState } from 'react';
import { Box } from '../../../components/elements';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { newId } from '../../../services/newId.js';
import { useRecords } from '../../../store/hooks.js';
import LinePrompt from './LinePrompt.js';
import LineRow from './LineRow.js';
import LineSheet from './LineSheet.js';

export default function Lines({ form, lines }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const [isPicking, setPicking] = useState(false);
    const [open, setOpen] = useState(null);

    const change = (linesFor) => form.setValue('lines', linesFor(form.getValues('lines')));
    const edit = (id) => setOpen(form.getValues('lines').find((line) => line.id === id));

    function start(what) {
        setPicking(false);
        setOpen(startLine(records, newId(), what));
    }

    function finish(linesFor) {
        change(linesFor);
        setOpen(null);
    }

    return (
        <Box className="gap-3 border-b border-highlight pb-4">
            {lines.length === 0 && (
                <Words variant="small" tone="muted">
                    {t('lines.hint')}
                </Words>
            )}
            {lines.map((line, at) => (
                <LineRow
                    key={line.id}
                    id={line.id}
                    name={format.name(namesOfLine(records, line)) || t('bill.unnamedLine')}
                    unit={line.unit}
                    qty={line.qty}
                    rate={line.rate}
                    isFirst={at === 0}
                    isLast={at === lines.length - 1}
                    onChange={change}
                    onEdit={edit}
                />
            ))}
            <PillButton variant="outlined" icon="plus" title={t('lines.add')} onPress={() => setPicking(true)} />
            {isPicking && <LineSheet onPick={start} onClose={() => setPicking(false)} />}
            {open && (
                <LinePrompt
                    line={open}
                    onSave={(line) => finish((all) => withLine(all, line))}
                    onRemove={
                        lines.some(({ id }) => id === open.id) && (() => finish((all) => withoutLine(all, open.id)))
                    }
                    onClose={() => setOpen(null)}
                />
            )}
        </Box>
    );
}
