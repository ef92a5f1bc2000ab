import { menuCandidates } from '@catering/domain/rules/menuImport/candidates.js';
import { MOST_CHARACTERS, MOST_DISHES, readPastedList } from '@catering/domain/rules/menuImport/readPastedList.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { keepDraft } from '../../../commands/drafts.js';
import TextField from '../../../components/fields/TextField.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import Page from '../../../pages/Page.js';
import { useRecords } from '../../../store/hooks.js';
import { selectDraft } from '../../../store/selectors.js';
import MenuReview from './MenuReview.js';

const LIST = 'pastedList';
const REVIEW = 'pastedReview';

// A long list scrolls inside its box, so that the error below it stays in view.
const BOX = { height: 220 };

export default function MenuPastePage({ navigation }) {
    const { t, errorText } = useLanguage();
    const dispatch = useDispatch();
    const records = useRecords();
    const candidates = useSelector((state) => selectDraft(state, REVIEW));
    const [text, setText] = useState(useSelector((state) => selectDraft(state, LIST)) ?? '');
    const [fault, setFault] = useState(null);
    const keep = (list) => dispatch(keepDraft(REVIEW, list));

    function type(typed) {
        setText(typed);
        setFault(null);
        dispatch(keepDraft(LIST, typed && typed.length <= MOST_CHARACTERS ? typed : undefined));
    }

    function read() {
        const otherName = t('ai.otherCategory');
        try {
            const { categories, unread } = readPastedList(text, otherName);
            keep(menuCandidates(records, categories, unread));
        } catch (error) {
            setFault(error);
        }
    }

    function finish() {
        navigation.popTo('Tabs', { screen: 'Menu' });
        type('');
        keep(undefined);
    }

    if (candidates) {
        return (
            <MenuReview candidates={candidates} onChange={keep} onSaved={finish} onRejected={() => keep(undefined)} />
        );
    }
    return (
        <Page title={t('ai.pasteList')} footer={<PillButton title={t('ai.readList')} onPress={read} />}>
            <TextField
                multiline
                label={t('ai.listOfDishes')}
                hint={t('ai.pasteHint', { max: MOST_DISHES })}
                error={fault && errorText(fault)}
                value={text}
                onChange={type}
                autoCorrect={false}
                style={BOX}
            />
            <Notice icon="light-bulb" title={t('ai.pasteExampleTitle')} text={t('ai.pasteExample')} />
        </Page>
    );
}
