import { kiranaOf } from '@catering/domain/rules/kirana.js';
import { useMemo, useState } from 'react';
import EmptyState from '../../../components/EmptyState.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import useHasPainted from '../../../components/useHasPainted.js';
import { byVendor, kiranaPaper } from '../../../documents/kirana.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import KiranaSuggestions from './KiranaSuggestions.js';
import SendButtons from '../../../parts/SendButtons.js';
import BelowTheFold from '../../../pages/BelowTheFold.js';
import Page from '../../../pages/Page.js';
import BoughtPrompt from './BoughtPrompt.js';
import MissingRecipes from './MissingRecipes.js';
import NeededList from './NeededList.js';
import VendorGroup from './VendorGroup.js';

const FIRST_LINES = 8;

/** The page of what to buy for some bookings. */
export default function KiranaList({
    bookings, // keep the array's identity between renders
    days, // which days it is for, in words
    children, // above the list
}) {
    const kit = useLanguage();
    const { t } = kit;
    const records = useRecords();
    const [tickedIds, setTickedIds] = useState([]);
    const hasPainted = useHasPainted();
    const [buying, setBuying] = useState(null);
    const kirana = useMemo(() => kiranaOf(records, bookings), [records, bookings]);
    const { toBuy, covered, missing } = kirana;

    const toggle = (id) =>
        setTickedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
    const groups = byVendor({ records, kit }, toBuy);
    const listed = groups.flatMap(({ lines }) => lines);
    const firstGroups = byVendor({ records, kit }, listed.slice(0, FIRST_LINES));
    const ticked = listed.filter(({ ingredient }) => tickedIds.includes(ingredient.id));

    const footer = toBuy.length > 0 && (
        <>
            {ticked.length > 0 && (
                <PillButton
                    icon="check"
                    title={t('kirana.bought', { count: ticked.length })}
                    onPress={() => setBuying(ticked)}
                />
            )}
            <SendButtons paperOf={() => kiranaPaper({ records, kit }, { ...kirana, days })} />
        </>
    );

    return (
        <Page title={t('kirana.title')} footer={footer}>
            {children}
            {toBuy.length === 0 && covered.length > 0 && (
                <EmptyState icon="check-circle" title={t('kirana.nothingToBuy')} />
            )}
            {(hasPainted ? groups : firstGroups).map((group) => (
                <VendorGroup
                    key={group.vendor?.id ?? ''}
                    {...group}
                    days={days}
                    tickedIds={tickedIds}
                    onToggle={toggle}
                />
            ))}
            <BelowTheFold>
                <MissingRecipes missing={missing} />
                {toBuy.length + missing.length > 0 && <KiranaSuggestions kirana={kirana} days={days} />}
                {covered.length > 0 && (
                    <Panel folds startsShut title={t('kirana.covered')} icon="package">
                        <NeededList lines={covered} />
                    </Panel>
                )}
            </BelowTheFold>
            {buying && (
                <BoughtPrompt lines={buying} onBought={() => setTickedIds([])} onClose={() => setBuying(null)} />
            )}
        </Page>
    );
}
