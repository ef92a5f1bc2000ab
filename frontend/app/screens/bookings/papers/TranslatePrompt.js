import { note } from '@catering/domain/records/fields.js';
import { useState } from 'react';
import { saveTranslations } from '../../../commands/papers.js';
import NameField from '../../../components/fields/NameField.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/** Asks for a paper's typed texts in `language`. A name's spelling is offered; a sentence needs the owner. */
export default function TranslatePrompt({ texts: given, language, onClose }) {
    const { t } = useLanguage();
    const [texts] = useState(() => given.map((text, at) => ({ ...text, name: `text${at}` })));
    const form = usePromptForm({
        fields: Object.fromEntries(texts.map(({ name }) => [name, note()])),
        record: Object.fromEntries(texts.map(({ name, other }) => [name, other])),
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
                <FormField
                    key={name}
                    form={form}
                    name={name}
                    label={typed}
                    {...(isName
                        ? { as: NameField, language, from: typed, table: 'booking_line' }
                        : { multiline: true })}
                />
            ))}
        </FormPrompt>
    );
}
