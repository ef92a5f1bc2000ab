import { packageDishIds } from '@catering/domain/rules/bookingMenu.js';
import { todaysChoices } from '@catering/domain/rules/packageChoices.js';
import { savePackage } from '../../../commands/menu.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import FormField from '../../../forms/FormField.js';
import { nameInputs } from '../../../forms/nameInputs.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';
import { priceInput } from './inputs.js';
import PackageChoices from './PackageChoices.js';
import PackageDishes from './PackageDishes.js';

const needsDishes = ({ dishIds, choices }) =>
    dishIds.length + choices.length > 0 ? {} : { dishIds: { code: 'package_needs_dishes' } };

export default function PackagePage({ route }) {
    const { t } = useLanguage();
    const records = useRecords();
    const id = route.params?.packageId;

    return (
        <RecordFormPage
            table="package"
            id={id}
            title={id ? t('table.package') : t('menu.addPackage')}
            inputs={[...nameInputs('package', t), priceInput(t)]}
            extras={{ dishIds: packageDishIds(records, id), choices: todaysChoices(records, id) }}
            check={needsDishes}
            save={savePackage}
            renderMore={(form) => (
                <>
                    <FormField form={form} name="dishIds" as={PackageDishes} />
                    <FormField form={form} name="choices" as={PackageChoices} />
                </>
            )}
        />
    );
}
