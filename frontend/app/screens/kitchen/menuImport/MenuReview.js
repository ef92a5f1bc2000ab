import { withRemarks } from '@catering/domain/rules/menuImport/candidates.js';
import { groupBy } from '@catering/domain/values/collections.js';
import { useState } from 'react';
import { View } from 'react-native';
import { addDishes } from '../../../commands/addDishes.js';
import ButtonRow from '../../../components/ButtonRow.js';
import { useFeedback } from '../../../components/feedback.js';
import LongList from '../../../components/LongList.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import Page from '../../../pages/Page.js';
import useAction from '../../../pages/useAction.js';
import { useRecords } from '../../../store/hooks.js';
import CandidatePrompt from './CandidatePrompt.js';
import CandidateRow from './CandidateRow.js';

const NAMES_IN_QUESTION = 5;

/** The lines that could not be read; then each category's row, which stands for all its `members`, and theirs. */
function rowsOf(candidates) {
    const dishes = candidates.filter(({ unread }) => !unread);
    return [
        ...candidates.filter(({ unread }) => unread),
        ...[...groupBy(dishes, ({ category }) => category)].flatMap(([category, members]) => [
            { id: `category ${category}`, category, members },
            ...members,
        ]),
    ];
}

export default function MenuReview({
    candidates, // from menuCandidates
    onChange, // given the new list
    onSaved,
    onRejected,
}) {
    const { t, format } = useLanguage();
    const { ask, choose } = useFeedback();
    const records = useRecords();
    const act = useAction();
    const [editing, setEditing] = useState(null);
    const ticked = candidates.filter(({ isTicked }) => isTicked);
    const count = ticked.length;
    const unreadCount = candidates.filter(({ unread }) => unread).length;

    function changed(row, fields) {
        const ids = new Set((row.members ?? [row]).map(({ id }) => id));
        // A category's tick leaves out what would be saved twice.
        const isSkipped = ({ isKnown, isRepeat }) => row.members && fields.isTicked && (isKnown || isRepeat);
        return candidates.map((one) => (ids.has(one.id) && !isSkipped(one) ? { ...one, ...fields } : one));
    }

    function correct(fields) {
        const read = editing.unread && { unread: undefined, isTicked: true };
        onChange(withRemarks(records, changed(editing, { ...fields, ...read })));
    }

    async function rejectAll() {
        const question = {
            title: t('ai.rejectAll'),
            text: t('ai.rejectAllText'),
            confirmTitle: t('ai.rejectAll'),
            variant: 'danger',
        };
        if (count === 0 || (await ask(question))) onRejected();
    }

    function askVeg(unsure) {
        const names = unsure.slice(0, NAMES_IN_QUESTION).map((dish) => format.name(dish));
        return choose({
            title: t('ai.unsureTitle', { count: unsure.length }),
            text: t('ai.unsureText', { names: [...names, ...(unsure.length > names.length ? ['…'] : [])].join(', ') }),
            options: [
                { value: 'veg', title: t('ai.allVeg'), variant: 'outlined' },
                { value: 'nonVeg', title: t('ai.allNonVeg'), variant: 'outlined' },
            ],
        });
    }

    async function save() {
        // The menu may have gained some of these since they were read.
        const checked = withRemarks(records, candidates);
        if (checked.filter(({ isTicked }) => isTicked).length < count) {
            onChange(checked);
            return ask({ title: t('ai.alreadyOnMenu'), text: t('ai.knownSince') });
        }
        const unsure = ticked.filter(({ veg }) => veg === null);
        const answer = unsure.length > 0 ? await askVeg(unsure) : 'none';
        if (!answer) return undefined;
        const dishes = ticked.map((dish) => ({ ...dish, veg: dish.veg ?? answer === 'veg' }));
        return (await act(addDishes(dishes), t('ai.dishesAdded', { count }))) && onSaved();
    }

    const renderRow = ({ item: row }) => (
        <CandidateRow row={row} onChange={(fields) => onChange(changed(row, fields))} onEdit={() => setEditing(row)} />
    );

    const header = (
        <View className="gap-3 px-5 pb-3">
            <Words>{t('ai.reviewHint')}</Words>
            {unreadCount > 0 && <Notice tone="warning" text={t('ai.unreadLines', { count: unreadCount })} />}
        </View>
    );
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
            <LongList rows={rowsOf(candidates)} renderItem={renderRow} ListHeaderComponent={header} />
            {editing && <CandidatePrompt row={editing} onSave={correct} onClose={() => setEditing(null)} />}
        </Page>
    );
}
