import { readForm, typedFrom } from '@catering/domain/records/readForm.js';
import { amountOfLine, namesOfLine } from '@catering/domain/rules/bill.js';
import { isByMeasure, isWeighed, LINE_FIELDS, lineErrors, usualRateOf } from '@catering/domain/rules/bookingLines.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import ButtonRow from '../../../components/ButtonRow.js';
import FactRow from '../../../components/FactRow.js';
import NameField from '../../../components/fields/NameField.js';
import PillButton from '../../../components/PillButton.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

export default function LinePrompt({
    line,
    onSave, // given the line as edited
    onRemove, // false for a new line
    onClose,
}) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const [isRenaming, setRenaming] = useState(false);
    const form = useTypedForm({
        fields: LINE_FIELDS,
        record: line,
        check: (values) => lineErrors({ ...line, ...values }),
        onSave: (values) => onSave({ ...line, ...values }),
    });
    const typed = useWatch({ control: form.control });
    const { values } = readForm(LINE_FIELDS, typed);
    const { unit } = typed;

    // A rate that the owner has not touched follows the unit, since a plate's is no kilo's.
    function chooseUnit(chosen) {
        const usualIn = (one) => usualRateOf(records, { ...line, unit: one });
        if (!onRemove && (values.rate ?? null) === usualIn(unit))
            form.setValue('rate', typedFrom(LINE_FIELDS, { rate: usualIn(chosen) }).rate);
        form.setValue('unit', chosen, { shouldDirty: true });
    }

    const nameField = (language, other, label) => (
        <FormField
            form={form}
            name={`name_${language}`}
            as={NameField}
            label={label}
            language={language}
            from={typed[`name_${other}`]}
            table="booking_line"
        />
    );
    const link = (icon, title, onPress) => <PillButton compact variant="link" {...{ icon, title, onPress }} />;

    return (
        <FormPrompt
            form={form}
            title={format.name(namesOfLine(records, line)) || t('bill.unnamedLine')}
            saveTitle={t('common.done')}
            onClose={onClose}
        >
            {isRenaming && nameField('en', 'mr', t('common.englishName'))}
            {isRenaming && nameField('mr', 'en', t('common.marathiName'))}
            <FormField
                form={form}
                name="unit"
                label={t('lines.soldBy')}
                titleOf={(one) => (isByMeasure({ unit: one }) ? format.unit(one) : t(`lines.unit.${one}`))}
                hint={isByMeasure(typed) ? null : t(`lines.unitHint.${unit}`)}
                onChange={chooseUnit}
            />
            <FormField
                form={form}
                name="qty"
                label={t('lines.quantity')}
                whole={!isWeighed(typed)}
                suffix={isByMeasure(typed) ? format.unit(unit) : null}
            />
            <FormField form={form} name="rate" label={t(`lines.rate.${unit}`)} />
            {!!line.menu_item_id && isByMeasure(typed) && (
                <FormField form={form} name="plates" label={t('lines.feeds')} hint={t('lines.feedsHint')} />
            )}
            {values.qty > 0 && values.rate >= 0 && (
                <FactRow weight="strong" label={t('lines.amount')} value={format.money(amountOfLine(values))} />
            )}
            <ButtonRow>
                {!line.menu_item_id && !isRenaming && link('pencil', t('lines.rename'), () => setRenaming(true))}
                {onRemove && link('trash', t('lines.remove'), onRemove)}
            </ButtonRow>
        </FormPrompt>
    );
}
