import { View } from 'react-native';
import Notice from '../components/Notice.js';
import PillButton from '../components/PillButton.js';
import { useLanguage } from '../i18n/useLanguage.js';
import FormFault from './FormFault.js';
import Page from '../pages/Page.js';

export default function FormPage({
    form, // from useTypedForm
    title,
    saveTitle = null, // "Save" unless given
    summary = null, // an element beside the button, such as a live total
    actions = null, // as Page takes them
    children,
}) {
    const { t } = useLanguage();
    const { keepScroller, keepContent } = form.finder;
    const saveButton = <PillButton title={saveTitle ?? t('common.save')} onPress={form.submit} />;
    const footer = (
        <>
            <FormFault form={form} />
            {summary ? (
                <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
                    {summary}
                    {saveButton}
                </View>
            ) : (
                saveButton
            )}
        </>
    );

    return (
        <Page title={title} actions={actions} footer={footer} scrollProps={{ ref: keepScroller }}>
            <View ref={keepContent} collapsable={false} className="gap-4">
                {form.isRestored && (
                    <Notice icon="history" text={t('common.draftRestored')}>
                        <PillButton
                            compact
                            variant="outlined"
                            title={t('common.startOver')}
                            onPress={form.startOver}
                            className="self-start"
                        />
                    </Notice>
                )}
                {children}
            </View>
        </Page>
    );
}
