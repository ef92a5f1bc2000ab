import { quantity } from '@catering/domain/records/fields.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useFeedback } from '../../../components/feedback.js';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import Words from '../../../components/Words.js';
import { amountWords, kiranaPaper } from '../../../documents/kirana.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import { languageKit } from '../../../i18n/languageKit.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useHandOver from '../../../pages/useHandOver.js';
import LanguageChips from '../../../parts/LanguageChips.js';
import { shareText } from '../../../services/sharing';
import { usePreferences, useRecords } from '../../../store/hooks.js';

const FIELDS = { buy: quantity() };

/** Estimates and shop-sized amounts, to change, drop and tick. The exact figures beside them never change. */
export default function SuggestedList({
    suggestion, // as AskForSuggestion gave it
    lines, // from suggestedList
    kirana,
    days, // { from, to }
    tickedIds,
    onToggle,
    onChange, // given the suggestion with the owner's changes, or null
}) {
    const kit = useLanguage();
    const { t, format } = kit;
    const records = useRecords();
    const handOver = useHandOver();
    const { ask } = useFeedback();
    const [editing, setEditing] = useState(null);
    const [language, setLanguage] = useState(kit.language);
    const { dishes, unknown, changes } = suggestion;

    const list = {
        ...kirana,
        isSuggested: true,
        days,
        toBuy: lines,
        missing: unknown.map((dish) => ({ dish })),
    };
    const paperKit = languageKit({ ...usePreferences(), language });
    const share = () => handOver(() => shareText(kiranaPaper({ records, kit: paperKit, list }).text));
    const basisOf = (dish) =>
        t('ai.dishEstimate', {
            name: format.name(dish),
            from: format.name({ name_en: dish.based_on, name_mr: dish.based_on_mr }),
        });

    async function putAway() {
        const question = {
            title: t('kirana.dropSuggestion'),
            text: t('common.discardText'),
            confirmTitle: t('common.discard'),
        };
        if (Object.keys(changes).length === 0 || (await ask(question))) onChange(null);
    }

    function detailOf({ ingredient: { unit }, shortfall, estimated }) {
        const parts = [
            shortfall > 0 && t('kirana.shortBy', { amount: format.quantity(shortfall, unit) }),
            estimated > 0 && t('kirana.aboutMore', { amount: format.quantity(estimated, unit) }),
        ];
        return parts.filter(Boolean).join(' · ');
    }

    return (
        <Panel
            flush
            title={t('ai.suggestedList')}
            icon="sparkle-fill"
            action={<RoundButton variant="bare" icon="x" label={t('kirana.dropSuggestion')} onPress={putAway} />}
        >
            <View className="gap-3 p-4">
                <Words>{lines.length > 0 ? t('ai.kiranaHint') : t('kirana.nothingSuggested')}</Words>
                {dishes.length > 0 && <Notice tone="info" text={dishes.map(basisOf).join('\n')} />}
                {unknown.length > 0 && (
                    <Notice
                        tone="warning"
                        text={t('ai.noEstimate', { names: format.list(unknown.map(format.name)) })}
                    />
                )}
            </View>
            {sortByText(lines, (line) => format.name(line.ingredient)).map((line) => (
                <ListRow
                    key={line.ingredient.id}
                    title={format.name(line.ingredient)}
                    detail={detailOf(line)}
                    value={amountWords(kit, line)}
                    checked={tickedIds.includes(line.ingredient.id)}
                    onPress={() => onToggle(line.ingredient.id)}
                    action={
                        <RoundButton
                            variant="bare"
                            icon="pencil"
                            label={t('kirana.changeLine', { name: format.name(line.ingredient) })}
                            onPress={() => setEditing(line)}
                        />
                    }
                />
            ))}
            {lines.length > 0 && (
                <View className="gap-3 p-4">
                    <LanguageChips value={language} onChange={setLanguage} />
                    <PillButton
                        compact
                        variant="outlined"
                        icon="share-android"
                        title={t('ai.shareSuggested')}
                        onPress={share}
                    />
                </View>
            )}
            {editing && (
                <AmountPrompt
                    line={editing}
                    onSet={(buy) => onChange({ ...suggestion, changes: { ...changes, [editing.ingredient.id]: buy } })}
                    onClose={() => setEditing(null)}
                />
            )}
        </Panel>
    );
}

function AmountPrompt({ line: { ingredient, buy }, onSet, onClose }) {
    const { t, format } = useLanguage();
    function set(amount) {
        onSet(amount ?? 0);
        onClose();
    }
    const form = useTypedForm({ fields: FIELDS, record: { buy: buy || null }, onSave: (values) => set(values.buy) });

    return (
        <FormPrompt form={form} title={format.name(ingredient)} saveTitle={t('common.done')} onClose={onClose}>
            <FormField form={form} name="buy" label={t('kirana.toBuy')} suffix={format.unit(ingredient.unit)} />
            <PillButton variant="danger" icon="x" title={t('kirana.dropLine')} onPress={() => set(0)} />
        </FormPrompt>
    );
}
