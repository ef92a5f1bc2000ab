import { payablesOf, vendorBalance } from '@catering/domain/rules/vendors.js';
import FactRow from '../../../components/FactRow.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import ListPage from '../../../pages/ListPage.js';
import useByName from '../../../pages/useByName.js';
import balanceWords from './balanceWords.js';

const textsOf = ({ name, phone, supplies }) => [name, phone, supplies];

export default function VendorsPage({ navigation }) {
    const language = useLanguage();
    const { t, format } = language;
    const records = useRecords();
    const vendors = useByName('vendor');

    function vendorRow(vendor) {
        const { label, amount, tone } = balanceWords(vendorBalance(records, vendor.id), language);
        const open = () => navigation.navigate('Vendor', { vendorId: vendor.id });
        return (
            <ListRow
                title={vendor.name}
                detail={vendor.supplies}
                value={amount}
                valueTone={tone}
                valueDetail={label}
                onPress={open}
            />
        );
    }

    return (
        <ListPage
            title={t('vendors.title')}
            rows={vendors}
            search={{ textsOf }}
            tabs={
                vendors.length > 0 && (
                    <Panel>
                        <FactRow
                            weight="total"
                            tone="brand"
                            label={t('vendors.payables')}
                            value={format.money(payablesOf(records))}
                        />
                    </Panel>
                )
            }
            empty={{ icon: 'briefcase', title: t('vendors.none'), hint: t('vendors.noneHint') }}
            add={{ title: t('vendors.add'), onPress: () => navigation.navigate('NewVendor') }}
            renderRow={vendorRow}
        />
    );
}
