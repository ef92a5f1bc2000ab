import { twinOf } from '@catering/domain/rules/customers.js';
import { useState } from 'react';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import MergePrompt from './MergePrompt.js';

/** Two offline phones can each enter one number. This says so, and offers the merge. */
export default function TwinNotice({ customer }) {
    const { t } = useLanguage();
    const twin = twinOf(useRecords(), customer);
    const [isMerging, setMerging] = useState(false);
    if (!twin) return null;
    return (
        <Notice tone="warning" text={t('customers.twin', { name: twin.name })}>
            <PillButton compact variant="outlined" title={t('customers.merge')} onPress={() => setMerging(true)} />
            {isMerging && <MergePrompt customers={[customer, twin]} onClose={() => setMerging(false)} />}
        </Notice>
    );
}
