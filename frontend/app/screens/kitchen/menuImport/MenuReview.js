import { groupBy } from '@catering/domain/values/collections.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { addDishes } from '../../../commands/addDishes.js';
import ButtonRow from '../../../components/ButtonRow.js';
import { useFeedback } from '../../../components/feedback.js';
import ListRow from '../../../components/ListRow.js';
import LongList from '../../../components/LongList.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import Tag from '../../../components/Tag.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import DishRow from '../menu/DishRow.js';
import Page from '../../../pages/Page.js';
import useAction from '../../../pages/useAction.js';
import CandidatePrompt from './CandidatePrompt.js';

/** Each category's row, which stands for all its `members`, and then a row for each of them. */
const rowsOf = (candidates) =>
    [...groupBy(candidates, ({ category }) => category)].flatMap(([category, members]) => [
        { id: `category ${category}`, category, members },
        ...members,
    ]);

export default function MenuReview({
    candidates, // from menuCandidates
    onChange, // given the new list, or nothing once the review is over
}) {
    const { t, format } = useLanguage();
    const { ask } = useFeedback();
    const navigation = useNavigation();
    const act = useAction();
    const [editing, setEditing] = useState(null);
    const rows = useMemo(() => rowsOf(candidates), [candidates]);
    const ticked = candidates.filter(({ isTicked }) => isTicked);
    const count = ticked.length;

    function update(row, fields) {
        const ids = (row.members ?? [row]).map(({ id }) => id);
        onChange(candidates.map((candidate) => (ids.includes(candidate.id) ? { ...candidate, ...fields } : candidate)));
    }

    function finish() {
        navigation.popTo('Tabs', { screen: 'Menu' });
        onChange(undefined);
    }

    async function rejectAll() {
        const question = {
            title: t('ai.rejectAll'),
            text: t('ai.rejectAllText'),
            confirmTitle: t('ai.rejectAll'),
            variant: 'danger',
        };
        if (count === 0 || (await ask(question))) finish();
    }

    async function save() {
        if (await act(addDishes(ticked), t('ai.dishesAdded', { count }))) finish();
    }

    function renderRow({ item: row }) {
        const checked = (row.members ?? [row]).some(({ isTicked }) => isTicked);
        const name = row.members ? row.category : format.name(row);
        const shared = {
            checked,
            onPress: () => update(row, { isTicked: !checked }),
            action: (
                <RoundButton
                    variant="bare"
                    icon="pencil"
                    label={t('ai.edit', { name })}
                    onPress={() => setEditing(row)}
                />
            ),
        };
        if (row.members)
            return (
                <ListRow
                    {...shared}
                    tinted
                    title={name}
                    detail={t('tableCount.menu_item', { count: row.members.length })}
                />
            );
        return (
            <DishRow {...shared} dish={row}>
                {row.isKnown && <Tag tone="info" title={t('ai.alreadyOnMenu')} />}
            </DishRow>
        );
    }

    const footer = (
        <ButtonRow>
            <PillButton compact variant="danger" title={t('ai.rejectAll')} onPress={rejectAll} className="grow" />
            <PillButton
                compact
                title={t('ai.saveDishes', { count })}
                disabled={count === 0}
                onPress={save}
                className="grow"
            />
        </ButtonRow>
    );

    return (
        <Page title={t('ai.reviewTitle')} scrolls={false} footer={footer}>
            <LongList
                rows={rows}
                renderItem={renderRow}

                ListHeaderComponent={<Words className="px-5 pb-3">{t('ai.reviewHint')}</Words>}
            />
            {editing && (
                <CandidatePrompt
                    row={editing}
                    onSave={(fields) => update(editing, fields)}
                    onClose={() => setEditing(null)}
                />
            )}
        </Page>
    );
}
