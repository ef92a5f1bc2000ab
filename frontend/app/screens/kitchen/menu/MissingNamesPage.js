import { name as nameField, required } from '@catering/domain/records/fields.js';
import { groupBy } from '@catering/domain/values/collections.js';
import { otherName } from '@catering/domain/values/food/otherName.js';
import { LIMITS } from '@catering/domain/values/limits.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { keepDraft } from '../../../commands/drafts.js';
import { addOtherNames } from '../../../commands/menu.js';
import EmptyState from '../../../components/EmptyState.js';
import ListRow from '../../../components/ListRow.js';
import LongList from '../../../components/LongList.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import Words from '../../../components/Words.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import Page from '../../../pages/Page.js';
import useAction from '../../../pages/useAction.js';
import useGoBack from '../../../pages/useGoBack.js';
import { selectDraft } from '../../../store/selectors.js';
import useMissingNames from './useMissingNames.js';

// `{ [record's id]: { other?, isTicked? } }`: the owner's corrections and unticks, until they are saved.
const DRAFT_KEY = 'missingNames';
const FIELDS = { other: required(nameField()) };

/** Offers the other name of everything that has only one, to accept, correct or leave. */
export default function MissingNamesPage({ route }) {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const act = useAction();
    const goBack = useGoBack();
    const [editing, setEditing] = useState(null);
    const edits = useSelector((state) => selectDraft(state, DRAFT_KEY));
    const missing = useMissingNames(route.params?.ids);
    const offers = useMemo(
        () =>
            missing.slice(0, LIMITS.writesPerChange).map((row) => ({
                ...row,
                other: otherName(row.name, row.table).slice(0, LIMITS.name),
                isTicked: true,
            })),
        [missing],
    );
    const names = offers.map((row) => ({ ...row, ...edits?.[row.id] }));
    const ticked = names.filter(({ isTicked }) => isTicked);
    const rows = [...groupBy(names, ({ table }) => table)].flatMap(([table, members]) => [
        { id: table, table, members },
        ...sortByText(members, ({ name }) => name),
    ]);

    function update(row, fields) {
        const changed = (row.members ?? [row]).map(({ id }) => [id, { ...edits?.[id], ...fields }]);
        dispatch(keepDraft(DRAFT_KEY, { ...edits, ...Object.fromEntries(changed) }));
    }

    async function save() {
        if (!(await act(addOtherNames(ticked), t('common.saved')))) return;
        const unsaved = Object.entries(edits ?? {}).filter(([id]) => !ticked.some((row) => row.id === id));
        dispatch(keepDraft(DRAFT_KEY, unsaved.length > 0 ? Object.fromEntries(unsaved) : undefined));
        goBack();
    }

    function renderRow({ item: row }) {
        const checked = (row.members ?? [row]).some(({ isTicked }) => isTicked);
        const tick = { checked, onPress: () => update(row, { isTicked: !checked }) };
        if (row.members)
            return <ListRow {...tick} tinted title={t(`tableCount.${row.table}`, { count: row.members.length })} />;
        const label = t('ai.edit', { name: row.name });
        return (
            <ListRow
                {...tick}
                title={row.other}
                detail={row.name}
                action={<RoundButton variant="bare" icon="pencil" label={label} onPress={() => setEditing(row)} />}
            />
        );
    }

    const count = ticked.length;
    const footer = rows.length > 0 && (
        <PillButton title={t('menu.saveNames', { count })} disabled={count === 0} onPress={save} />
    );

    return (
        <Page title={t('menu.missingNames')} scrolls={false} footer={footer}>
            <LongList
                rows={rows}
                renderItem={renderRow}
                ListHeaderComponent={
                    rows.length > 0 ? <Words className="px-5 pb-3">{t('menu.missingNamesHint')}</Words> : null
                }
                ListEmptyComponent={<EmptyState icon="check-circle" title={t('menu.noMissingNames')} />}
            />
            {editing && (
                <NamePrompt
                    row={editing}
                    onSet={(other) => update(editing, { other, isTicked: true })}
                    onClose={() => setEditing(null)}
                />
            )}
        </Page>
    );
}

function NamePrompt({ row, onSet, onClose }) {
    const { t } = useLanguage();
    const form = useTypedForm({
        fields: FIELDS,
        record: row,
        onSave({ other }) {
            onSet(other);
            onClose();
        },
    });
    const label = row.lacks === 'en' ? t('common.englishName') : t('common.marathiName');
    return (
        <FormPrompt form={form} title={row.name} saveTitle={t('common.done')} onClose={onClose}>
            <FormField form={form} name="other" label={label} autoCapitalize="words" autoFocus />
        </FormPrompt>
    );
}
