import { useContext } from 'react';
import ButtonRow from '../components/ButtonRow.js';
import { Box } from '../components/elements';
import PillButton from '../components/PillButton.js';
import { useLanguage } from '../i18n/useLanguage.js';
import Page from '../pages/Page.js';
import { HoldRecordsContext } from '../store/hooks.js';
import FormFault from './FormFault.js';
import { FormWorkContext } from './formWork.js';
import LeaveGuard from './LeaveGuard.js';
import RestoredNotice from './RestoredNotice.js';

export default function FormPage({
    form, // from useTypedForm
    title,
    saveTitle = null, // "Save" unless given
    summary = null, // an element beside the button, such as a live total
    offersAnother = false, // "Save and add another": beside Save, or at the form's end where a summary is there
    actions = null, // as Page takes them
    children,
}) {
    const { t } = useLanguage();
    const { keepScroller, keepContent } = form.finder;
    const holdRecords = useContext(HoldRecordsContext);

    // A form is about to close, and need not be redrawn with what it has saved.
    function save() {
        holdRecords(true);
        return form.submit().finally(() => holdRecords(false));
    }

    const saveButton = (className) => (
        <PillButton title={saveTitle ?? t('common.save')} onPress={save} className={className} />
    );
    const anotherButton = offersAnother && (
        <PillButton
            compact
            variant="outlined"
            title={t('forms.saveAndAnother')}
            onPress={form.submitForAnother}
            className="grow"
        />
    );
    const footer = (
        <>
            <FormFault form={form} />
            {summary ? (
                <Box className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
                    {summary}
                    {saveButton()}
                </Box>
            ) : (
                <ButtonRow>
                    {anotherButton}
                    {saveButton('grow')}
                </ButtonRow>
            )}
        </>
    );

    return (
        <Page title={title} actions={actions} footer={footer} scrollProps={{ ref: keepScroller }}>
            {form.asksOnLeaving && <LeaveGuard form={form} />}
            <Box ref={keepContent} collapsable={false} className="gap-4">
                <RestoredNotice form={form} />
                <FormWorkContext value={form.work}>{children}</FormWorkContext>
                {summary && anotherButton}
            </Box>
        </Page>
    );
}
