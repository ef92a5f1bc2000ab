import { allCustomers } from '@catering/domain/rules/customers.js';
import { customerTexts } from '@catering/domain/rules/findBookings.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import OptionList from '../../../components/fields/OptionList.js';
import Sheet from '../../../components/Sheet.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

const NONE_CHOSEN = () => undefined;

/** Picks one customer, and closes. */
export default function CustomerSheet({
    title,
    among = null, // customers in the order to show; all of them by name unless given
    exceptId = null,
    onChoose, // given the id
    onClose,
}) {
    const { format } = useLanguage();
    const records = useRecords();
    const options = (among ?? sortByText(allCustomers(records), ({ name }) => name))
        .filter(({ id }) => id !== exceptId)
        .map((one) => ({ value: one.id, title: one.name, detail: format.phone(one.phone), texts: customerTexts(one) }));

    function choose(id) {
        onClose();
        onChoose(id);
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <OptionList options={options} isChosen={NONE_CHOSEN} onPress={choose} />
        </Sheet>
    );
}
