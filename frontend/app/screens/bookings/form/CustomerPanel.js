import { accountOf, allCustomers, customerById } from '@catering/domain/rules/customers.js';
import { customerTexts } from '@catering/domain/rules/findBookings.js';
import { isSameName } from '@catering/domain/values/sameName.js';
import { searchIn, similarIn } from '@catering/domain/values/search.js';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { saveCustomer } from '../../../commands/customers.js';
import { Box } from '../../../components/elements';
import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import SimilarHeading from '../../../components/SimilarHeading.js';
import useSearchWarmUp from '../../../components/useSearchWarmUp.js';
import Words from '../../../components/Words.js';
import FormField from '../../../forms/FormField.js';
import RecordPrompt from '../../../forms/RecordPrompt.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import ContactButton from '../../../parts/ContactButton.js';
import { useRecords } from '../../../store/hooks.js';
import CustomerSheet from '../customers/CustomerSheet.js';
import { nameAndPhone } from '../customers/inputs.js';

const MOST_SUGGESTIONS = 3;
const FEWEST_FOR_SIMILAR = 3;
const FEWEST_TYPED = { customer_name: 2, customer_phone: 4 };

export default function CustomerPanel({
    form,
    draft,
    customer, // the chosen one, or the one who has the typed number
}) {
    const { t } = useLanguage();

    function choose(id) {
        Keyboard.dismiss();
        form.edit(() => ({ customer_id: id, customer_name: '', customer_phone: '' }));
    }

    if (!draft.customer_id || !customer)
        return <CustomerFields form={form} draft={draft} holder={customer} onChoose={choose} />;
    const change = (
        <PillButton
            compact
            variant="link"
            title={t('bookingForm.change')}
            label={t('bookingForm.changeCustomer')}
            onPress={() => choose('')}
        />
    );
    return (
        <Panel title={t('table.customer')} icon="person" flush action={!draft.joins && change}>
            <ChosenCustomer id={customer.id} />
        </Panel>
    );
}

function ChosenCustomer({ id }) {
    const { t } = useLanguage();
    const customer = customerById(useRecords(), id);
    const [isCorrecting, setCorrecting] = useState(false);
    const title = t('customers.correct');
    return (
        <>
            <KnownCustomer
                customer={customer}
                action={<RoundButton variant="bare" icon="pencil" label={title} onPress={() => setCorrecting(true)} />}
            />
            {isCorrecting && (
                <RecordPrompt
                    table="customer"
                    record={customer}
                    title={title}
                    text={t('customers.correctHint')}
                    inputs={nameAndPhone(t)}
                    save={saveCustomer}
                    onClose={() => setCorrecting(false)}
                />
            )}
        </>
    );
}

function CustomerFields({ form, draft, holder, onChoose }) {
    const { t } = useLanguage();
    const customers = allCustomers(useRecords());
    const [typingIn, setTypingIn] = useState('customer_name');
    const query = draft[typingIn].trim();
    useSearchWarmUp(customers, customerTexts);
    const matches = useMemo(
        () => (query.length < FEWEST_TYPED[typingIn] ? [] : searchIn(customers, query, customerTexts)),
        [customers, query, typingIn],
    );

    const hasRoom = query.length >= FEWEST_FOR_SIMILAR && matches.length < MOST_SUGGESTIONS;
    const similar = hasRoom ? similarIn(customers, query, customerTexts) : [];

    const offers = !holder && (
        <>
            {matches.length > 0 && <Offers customers={matches} onChoose={onChoose} />}
            {similar.length > 0 && <SimilarHeading />}
            {similar.length > 0 && (
                <Offers customers={similar} most={MOST_SUGGESTIONS - matches.length} onChoose={onChoose} />
            )}
        </>
    );
    const fill = ({ name, phone }) => form.edit(() => ({ customer_name: name, customer_phone: phone }));

    return (
        <Panel title={t('table.customer')} icon="person" action={<ContactButton onPick={fill} />}>
            <FormField
                form={form}
                name="customer_name"
                label={t('bookingForm.customerName')}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                onFocus={() => setTypingIn('customer_name')}
            />
            {typingIn === 'customer_name' && offers}
            <FormField
                form={form}
                name="customer_phone"
                label={t('common.phone')}
                onFocus={() => setTypingIn('customer_phone')}
            />
            {typingIn === 'customer_phone' && offers}
            {holder && <KnownNumber holder={holder} typedName={draft.customer_name.trim()} onChoose={onChoose} />}
        </Panel>
    );
}

function KnownNumber({ holder, typedName, onChoose }) {
    const { t } = useLanguage();
    const act = useAction();

    async function rename() {
        if (await act(saveCustomer({ id: holder.id, fields: { name: typedName } }), t('common.saved')))
            onChoose(holder.id);
    }

    return (
        <Notice tone="info" text={t('bookingForm.knownNumber')}>
            <Offers customers={[holder]} onChoose={onChoose} />
            {!!typedName && !isSameName(typedName, holder.name) && (
                <PillButton
                    compact
                    variant="link"
                    title={t('customers.rename', { name: typedName })}
                    onPress={rename}
                />
            )}
        </Notice>
    );
}

function Offers({ customers, most = MOST_SUGGESTIONS, onChoose }) {
    const { t } = useLanguage();
    const [showsAll, setShowsAll] = useState(false);
    const count = customers.length;
    return (
        <Box className="overflow-hidden rounded-lg border border-highlight">
            {customers.slice(0, most).map((customer) => (
                <KnownCustomer
                    key={customer.id}
                    customer={customer}
                    lead={<Glyph name="person" />}
                    onPress={() => onChoose(customer.id)}
                />
            ))}
            {count > most && (
                <ListRow tinted title={t('customers.showAll', { number: count })} onPress={() => setShowsAll(true)} />
            )}
            {showsAll && (
                <CustomerSheet
                    title={t('customers.title')}
                    among={customers}
                    onChoose={onChoose}
                    onClose={() => setShowsAll(false)}
                />
            )}
        </Box>
    );
}

function KnownCustomer({ customer, ...rowProps }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const { due } = useMemo(() => accountOf(records, customer.id), [records, customer.id]);
    return (
        <ListRow title={customer.name} detail={format.phone(customer.phone)} {...rowProps}>
            {due > 0 && (
                <Words variant="label" tone="warning">
                    {t('bookings.single.due', { amount: due })}
                </Words>
            )}
        </ListRow>
    );
}
