import { customerOf } from '@catering/domain/rules/customers.js';
import { suggestedList, whatIsAsked } from '@catering/domain/rules/proposals.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import EmptyState from '../../../components/EmptyState.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import useHasPainted from '../../../components/useHasPainted.js';
import { byVendor, kiranaPaper } from '../../../documents/kirana.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import BelowTheFold from '../../../pages/BelowTheFold.js';
import Page from '../../../pages/Page.js';
import SendButtons from '../../../parts/SendButtons.js';
import { useRecords } from '../../../store/hooks.js';
import AskForSuggestion from './AskForSuggestion.js';
import BoughtPrompt from './BoughtPrompt.js';
import ListGaps from './ListGaps.js';
import NeededList from './NeededList.js';
import SuggestedList from './SuggestedList.js';
import useKeptMarks from './useKeptMarks.js';
import VendorGroup from './VendorGroup.js';

const FIRST_LINES = 8;
const EVENTS_NAMED = 3;

/** The page of what to buy for some bookings. */
export default function KiranaList({
    kirana, // from kiranaOf
    which, // { id, from?, to? }, which its ticks are kept under
    days, // { from, to }
    bookingId = null, // when it is for one
    children, // above the list
}) {
    const kit = useLanguage();
    const { t, format } = kit;
    const records = useRecords();
    const navigation = useNavigation();
    const hasPainted = useHasPainted();
    const [marks, changeMarks] = useKeptMarks(which);
    const [buying, setBuying] = useState(null);
    const { toBuy, covered, earlier, missing, uncounted, openChoices } = kirana;

    // Estimates for other events or other dishes would mislead.
    const suggestion = marks.suggestion?.asked === whatIsAsked(kirana) ? marks.suggestion : null;
    const suggested = suggestion ? suggestedList(records, kirana, suggestion.lines, suggestion.changes) : [];
    const keepSuggestion = (next) => changeMarks(() => ({ suggestion: next }));

    const toggle = (id) =>
        changeMarks(({ ticked: ids }) => ({
            ticked: ids.includes(id) ? ids.filter((one) => one !== id) : [...ids, id],
        }));
    // One tick serves both lists, so that nothing is bought twice.
    const byId = new Map([...toBuy, ...suggested].map((line) => [line.ingredient.id, line]));
    const ticked = sortByText(marks.ticked.map((id) => byId.get(id)).filter(Boolean), (line) =>
        format.name(line.ingredient),
    );
    const groups = byVendor({ records, kit }, toBuy);
    const firstGroups = byVendor({ records, kit }, groups.flatMap(({ lines }) => lines).slice(0, FIRST_LINES));
    const hasGaps = missing.length + uncounted.length + openChoices.length > 0;

    function sendInOtherLanguage() {
        const language = kit.language === 'en' ? 'mr' : 'en';
        navigation.navigate('KiranaPaper', { language, ...(bookingId ? { bookingId } : days) });
    }

    const footer = toBuy.length + ticked.length > 0 && (
        <>
            {ticked.length > 0 && (
                <PillButton
                    icon="check"
                    title={t('kirana.bought', { count: ticked.length })}
                    onPress={() => setBuying(ticked)}
                />
            )}
            {toBuy.length > 0 && (
                <SendButtons paperOf={() => kiranaPaper({ records, kit, list: { ...kirana, days } })} />
            )}
        </>
    );

    return (
        <Page title={t('kirana.title')} footer={footer}>
            {children}
            {earlier.length > 0 && (
                <Notice
                    tone="info"
                    title={t('kirana.earlierFirst', { count: earlier.length })}
                    text={earlier
                        .slice(0, EVENTS_NAMED)
                        .map((booking) => `${format.day(booking.event_date)} · ${customerOf(records, booking).name}`)
                        .concat(earlier.length > EVENTS_NAMED ? '…' : [])
                        .join('\n')}
                />
            )}
            {toBuy.length === 0 && covered.length > 0 && (
                <EmptyState
                    icon="check-circle"
                    title={hasGaps ? t('kirana.enoughOfCounted') : t('kirana.nothingToBuy')}
                />
            )}
            {(hasPainted ? groups : firstGroups).map((group) => (
                <VendorGroup
                    key={group.vendor?.id ?? ''}
                    {...group}
                    days={days}
                    tickedIds={marks.ticked}
                    onToggle={toggle}
                />
            ))}
            <BelowTheFold>
                {toBuy.length > 0 && (
                    <PillButton
                        compact
                        variant="outlined"
                        icon="globe"
                        title={t('kirana.sendInOther')}
                        onPress={sendInOtherLanguage}
                    />
                )}
                <ListGaps list={kirana} />
                {suggestion ? (
                    <SuggestedList
                        suggestion={suggestion}
                        lines={suggested}
                        kirana={kirana}
                        days={days}
                        tickedIds={marks.ticked}
                        onToggle={toggle}
                        onChange={keepSuggestion}
                    />
                ) : (
                    toBuy.length + missing.length > 0 && <AskForSuggestion kirana={kirana} onAnswer={keepSuggestion} />
                )}
                {covered.length > 0 && (
                    <Panel folds startsShut title={t('kirana.covered')} icon="package">
                        <NeededList lines={covered} />
                    </Panel>
                )}
            </BelowTheFold>
            {buying && (
                <BoughtPrompt
                    lines={buying}
                    onBought={() => changeMarks(() => afterBuying(suggestion, buying))}
                    onClose={() => setBuying(null)}
                />
            )}
        </Page>
    );
}

// What the owner set by hand is done with once it is bought; the other lines follow the godown.
function afterBuying(suggestion, lines) {
    const done = lines
        .filter(({ ingredient, unconverted }) => unconverted || suggestion?.changes[ingredient.id])
        .map(({ ingredient }) => [ingredient.id, 0]);
    const changes = { ...suggestion?.changes, ...Object.fromEntries(done) };
    return { ticked: [], suggestion: suggestion && { ...suggestion, changes } };
}
