import { readNumber } from '@catering/domain/values/typedNumber.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { dropDraft } from '../../commands/drafts.js';
import { useFeedback } from '../../components/feedback.js';
import ListRow from '../../components/ListRow.js';
import Panel from '../../components/Panel.js';
import RoundButton from '../../components/RoundButton.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords } from '../../store/hooks.js';
import unfinishedBookings from '../bookings/form/unfinishedBookings.js';

export default function Unfinished() {
    const { t } = useLanguage();
    const drafts = useSelector((state) => state.replica.drafts);
    const unfinished = unfinishedBookings(useRecords(), drafts);
    if (unfinished.length === 0) return null;
    return (
        <Panel flush icon="pencil" title={t('home.unfinished')}>
            {unfinished.map((booking) => (
                <UnfinishedRow key={booking.key} booking={booking} />
            ))}
        </Panel>
    );
}

function UnfinishedRow({ booking: { key, name, day, plates, params } }) {
    const { t, format } = useLanguage();
    const { ask } = useFeedback();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const title = name ?? t('home.noNameYet');
    const count = plates && readNumber(plates, 'whole').value;
    const facts = [day && format.shortDay(day), count && t('bookings.plates', { count })];

    async function discard() {
        const question = { title: t('home.discardUnfinished'), text: t('home.discardUnfinishedText', { name: title }) };
        if (await ask({ ...question, confirmTitle: t('common.discard'), variant: 'danger' })) dispatch(dropDraft(key));
    }

    return (
        <ListRow
            title={title}
            detail={facts.filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('NewBooking', params)}
            action={
                <RoundButton
                    variant="bare"
                    icon="trash"
                    label={t('home.discardNamed', { name: title })}
                    onPress={discard}
                />
            }
        />
    );
}
