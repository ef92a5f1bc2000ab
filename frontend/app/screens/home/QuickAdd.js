import { useNavigation } from '@react-navigation/native';
import ButtonRow from '../../components/ButtonRow.js';
import PillButton from '../../components/PillButton.js';
import { useLanguage } from '../../i18n/useLanguage.js';

export default function QuickAdd() {
    const { t } = useLanguage();
    const navigation = useNavigation();
    return (
        <>
            <PillButton icon="plus" title={t('bookings.add')} onPress={() => navigation.navigate('NewBooking')} />
            <ButtonRow>
                <PillButton
                    compact
                    variant="outlined"
                    icon="download"
                    title={t('dues.recordPayment')}
                    onPress={() => navigation.navigate('ChoosePayer')}
                    className="grow"
                />
                <PillButton
                    compact
                    variant="outlined"
                    icon="upload"
                    title={t('expenses.add')}
                    onPress={() => navigation.navigate('NewExpense')}
                    className="grow"
                />
            </ButtonRow>
        </>
    );
}
