import { ownIngredient } from '@catering/domain/rules/proposals.js';
import { useState } from 'react';
import { View } from 'react-native';
import FieldFrame from '../../../components/fields/FieldFrame.js';
import NumberField from '../../../components/fields/NumberField.js';
import OptionList from '../../../components/fields/OptionList.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import Sheet from '../../../components/Sheet.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import { optionsOf } from '../../../pages/names.js';
import RecordPrompt from '../../../forms/RecordPrompt.js';
import useByName from '../../../pages/useByName.js';
import { ingredientForm } from './inputs.js';
import { readLine, typedLine } from './typedLines.js';

export default function RecipeLines({ value: lines, onChange, error = null }) {
    const { t, format, errorText } = useLanguage();
    const records = useRecords();
    const ingredients = useByName('ingredient');
    const [open, setOpen] = useState(null);
    const has = (id) => lines.some((line) => line.ingredient_id === id);
    const toggle = (id) =>
        onChange(
            has(id) ? lines.filter((line) => line.ingredient_id !== id) : [...lines, typedLine({ ingredient_id: id })],
        );

    function hintOf({ fresh, suggested }, ingredient) {
        if (fresh) return ownIngredient(records, fresh) ? null : t('recipe.newIngredient');
        if (!suggested) return null;
        const amount = format.quantity(suggested.qty, suggested.unit);
        return t('recipe.otherUnit', { amount, unit: format.unit(ingredient.unit) });
    }

    function lineRow(line) {
        const ingredient = line.fresh ?? records.stored('ingredient', line.ingredient_id);
        const fault = error && readLine(line).error;
        const name = format.name(ingredient);
        return (
            <NumberField
                key={line.ingredient_id}
                label={name}
                value={line.qty_per_100}
                hint={hintOf(line, ingredient)}
                error={fault && errorText(fault)}
                onChange={(qty_per_100) =>
                    onChange(lines.map((other) => (other === line ? { ...line, qty_per_100 } : other)))
                }
                trail={
                    <View className="flex-row items-center">
                        <Words tone="muted">{format.unit(ingredient.unit)}</Words>
                        <RoundButton
                            variant="bare"
                            icon="x"
                            label={t('menu.dropDish', { name })}
                            onPress={() => toggle(line.ingredient_id)}
                        />
                    </View>
                }
            />
        );
    }

    const sheetFooter = (
        <>
            <PillButton variant="outlined" icon="plus" title={t('ingredients.add')} onPress={() => setOpen('new')} />
            <PillButton title={t('common.done')} onPress={() => setOpen(null)} />
        </>
    );

    return (
        <Panel title={t('recipe.title')} icon="beaker">
            {lines.map(lineRow)}
            <FieldFrame error={error}>
                <PillButton variant="outlined" icon="plus" title={t('recipe.choose')} onPress={() => setOpen('list')} />
            </FieldFrame>
            {open === 'list' && (
                <Sheet title={t('recipe.choose')} onClose={() => setOpen(null)} footer={sheetFooter}>
                    <OptionList
                        options={optionsOf(records, 'ingredient', ingredients, format)}
                        isChosen={has}
                        onPress={toggle}
                    />
                </Sheet>
            )}
            {open === 'new' && (
                <RecordPrompt
                    table="ingredient"
                    {...ingredientForm(t)}
                    onSaved={(id) => has(id) || toggle(id)}
                    onClose={() => setOpen(null)}
                />
            )}
        </Panel>
    );
}
