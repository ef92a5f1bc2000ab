import { mergedInto } from '@catering/domain/rules/customers.js';
import { useState } from 'react';
import { separateCustomer } from '../../../commands/customers.js';
import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import useGoBack from '../../../pages/useGoBack.js';
import { useRecords } from '../../../store/hooks.js';
import CustomerSheet from './CustomerSheet.js';
import MergePrompt from './MergePrompt.js';

/** Starts a merge with any other customer, and undoes earlier ones. */
export default function MergePanel({ customerId }) {
    const { t, format } = useLanguage();
    const act = useAction();
    const goBack = useGoBack();
    const records = useRecords();
    const [isChoosing, setChoosing] = useState(false);
    const [otherId, setOtherId] = useState(null);

    async function separate(id) {
        if (await act(separateCustomer({ id }), t('customers.separated'))) goBack();
    }

    return (
        <Panel flush>
            <ListRow
                lead={<Glyph name="people" />}
                title={t('customers.mergeWith')}
                detail={t('customers.mergeWithHint')}
                onPress={() => setChoosing(true)}
            />
            {mergedInto(records, customerId).map(({ id, name, phone }) => (
                <ListRow
                    key={id}
                    title={name}
                    detail={t('customers.wasMerged', { phone })}
                    action={
                        <PillButton
                            compact
                            variant="link"
                            title={t('customers.separate')}
                            label={`${t('customers.separate')}: ${name} ${format.phone(phone)}`}
                            onPress={() => separate(id)}
                        />
                    }
                />
            ))}
            {isChoosing && (
                <CustomerSheet
                    title={t('customers.mergeWith')}
                    exceptId={customerId}
                    onChoose={setOtherId}
                    onClose={() => setChoosing(false)}
                />
            )}
            {otherId && (
                <MergePrompt
                    customers={[customerId, otherId].map((id) => records.stored('customer', id))}
                    onMerged={goBack}
                    onClose={() => setOtherId(null)}
                />
            )}
        </Panel>
    );
}
