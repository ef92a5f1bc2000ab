import { useLanguage } from '../../../i18n/useLanguage.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';
import { newVendorForm } from './inputs.js';

export default function VendorFormPage({ route, navigation }) {
    const { t } = useLanguage();
    const id = route.params?.vendorId;
    const particular = id
        ? { title: t('vendors.edit'), onDeleted: () => navigation.popTo('Vendors') }
        : { onSaved: (vendorId) => navigation.replace('Vendor', { vendorId }) };
    return <RecordFormPage table="vendor" id={id} {...newVendorForm(t)} {...particular} />;
}
