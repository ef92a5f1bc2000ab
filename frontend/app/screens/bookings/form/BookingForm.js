import useHasPainted from '../../../components/useHasPainted.js';
import FormPage from '../../../forms/FormPage.js';
import AdvancePanel from './AdvancePanel.js';
import CustomerPanel from './CustomerPanel.js';
import EventPanel from './EventPanel.js';
import LiveTotal from './LiveTotal.js';
import MenuPanel from './MenuPanel.js';
import MorePanel from './MorePanel.js';
import PricePanel from './PricePanel.js';
import useBookingForm from './useBookingForm.js';

export default function BookingForm({
    title,
    draftKey,
    open, // id => the draft to start from
}) {
    const { form, draft, reading } = useBookingForm(draftKey, open);
    const hasPainted = useHasPainted();
    const usesMore = draft.lines.length > 0 || draft.party_brings_kirana || draft.kitchen_note !== '';

    return (
        <FormPage form={form} title={title} summary={<LiveTotal reading={reading} />} offersAnother={!draft.opened}>
            <CustomerPanel form={form} draft={draft} customer={reading.customer} />
            <EventPanel form={form} draft={draft} reading={reading} />
            {hasPainted && (
                <>
                    <MenuPanel form={form} draft={draft} reading={reading} />
                    <MorePanel form={form} lines={draft.lines} isUsed={usesMore} />
                    <PricePanel form={form} draft={draft} reading={reading} />
                    {!draft.opened && <AdvancePanel form={form} draft={draft} reading={reading} />}
                </>
            )}
        </FormPage>
    );
}
