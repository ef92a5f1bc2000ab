import { bookingsOf } from '@catering/domain/rules/customers.js';
import { useState } from 'react';
import { mergeCustomers } from '../../../commands/customers.js';
import ChoiceField from '../../../components/fields/ChoiceField.js';
import TickField from '../../../components/fields/TickField.js';
import Prompt from '../../../components/Prompt.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import { useRecords } from '../../../store/hooks.js';

/** Joins two records of one person, under the name and number of the one that the owner chooses. */
export default function MergePrompt({ customers, onMerged = null, onClose }) {
    const { t, format } = useLanguage();
    const act = useAction();
    const records = useRecords();
    const [keepId, setKeepId] = useState(customers[0].id);
    const [keepsNumber, setKeepsNumber] = useState(true);
    const [kept, dropped] = keepId === customers[0].id ? customers : [customers[1], customers[0]];
    const count = customers.flatMap(({ id }) => bookingsOf(records, id)).length;

    async function merge() {
        if (!(await act(mergeCustomers({ keepId, dropId: dropped.id, keepsNumber }), t('customers.merged')))) return;
        onClose();
        onMerged?.();
    }

    return (
        <Prompt
            title={t('customers.mergeTitle')}
            text={t('customers.mergeText', { count })}
            actions={[{ title: t('customers.merge'), onPress: merge }]}
            onClose={onClose}
        >
            <ChoiceField
                label={t('customers.mergeKeeps')}
                options={customers.map(({ id, name, phone }) => ({
                    value: id,
                    title: `${name}\n${format.phone(phone)}`,
                }))}
                value={keepId}
                onChange={setKeepId}
            />
            {!kept.alt_phone && kept.phone !== dropped.phone && (
                <TickField
                    label={t('customers.mergeKeepsNumber', { phone: dropped.phone })}
                    value={keepsNumber}
                    onChange={setKeepsNumber}
                />
            )}
        </Prompt>
    );
}
