import { View } from 'react-native';
import FormPage from '../shared/FormPage.js';
import AdvancePanel from './AdvancePanel.js';
import CustomerPanel from './CustomerPanel.js';
import EventPanel from './EventPanel.js';
import LiveTotal from './LiveTotal.js';
import MenuPanel from './MenuPanel.js';
import PricePanel from './PricePanel.js';
import useBookingForm from './useBookingForm.js';

export default function BookingForm({
    title,
    draftKey,
    open, // id => the draft to start from
}) {
    const form = useBookingForm(draftKey, open);
    const renderFooter = (saveButton) => (
        <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
            <LiveTotal reading={form.reading} />
            {saveButton}
        </View>
    );

    return (
        <FormPage form={form} title={title} renderFooter={renderFooter}>
            <CustomerPanel form={form} />
            <EventPanel form={form} />
            <MenuPanel form={form} />
            <PricePanel form={form} />
            {!form.draft.opened && <AdvancePanel form={form} />}
        </FormPage>
    );
}
