import { note } from '@catering/domain/records/fields.js';
import { otherName } from '@catering/domain/values/food/otherName.js';
import { useState } from 'react';
import { saveTranslations } from '../../../commands/papers.js';
import { inDigits } from '../../../documents/oneLanguage.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

const offerFor = ({ typed, other, isName }) => other ?? (isName ? otherName(typed, 'booking_line') : null);

/** Asks for a paper's typed texts in `language`. A name's spelling is filled in, to keep or change; a sentence needs the owner. */
export default function TranslatePrompt({ texts: given, language, onClose }) {
    const kit = useLanguage();
    const { t } = kit;
    const [texts] = useState(() => given.map((text, at) => ({ ...text, name: `text${at}` })));
    const form = usePromptForm({
        fields: Object.fromEntries(texts.map(({ name }) => [name, note()])),
        record: Object.fromEntries(texts.map((text) => [text.name, offerFor(text)])),
        commandOf: (values) => saveTranslations(texts.map(({ name, typed }) => ({ typed, other: values[name] }))),
        onClose,
    });
    return (
        <FormPrompt
            form={form}
            title={t(`sender.translate.${language}`)}
            text={t('sender.translateHint')}
            onClose={onClose}
        >
            {texts.map(({ name, typed, isName }) => (
                <FormField key={name} form={form} name={name} label={inDigits(kit, typed)} multiline={!isName} />
            ))}
        </FormPrompt>
    );
}
