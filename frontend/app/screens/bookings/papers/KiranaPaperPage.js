import { LANGUAGES } from '@catering/domain/records/choices.js';
import { confirmedBetween, kiranaOf } from '@catering/domain/rules/kirana.js';
import ChipRow from '../../../components/ChipRow.js';
import { byVendor, kiranaPaper } from '../../../documents/kirana.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { dayIn } from '../../../pages/linkParameters.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import PaperSender from './PaperSender.js';

const [ALL_SHOPS, OTHER_SHOPS] = ['all', 'other'];

const shopOf = ({ vendor }) => vendor?.id ?? OTHER_SHOPS;

/** What to buy for one booking or for some days, for all shops or one, in the language that the shop reads. */
export default function KiranaPaperPage({ route: { params = {} }, navigation }) {
    const kit = useLanguage();
    const { t } = kit;
    const records = useRecords();
    const today = useToday();
    const booking = records.get('booking', params.bookingId);
    const from = booking?.event_date ?? dayIn(params.from) ?? today;
    const days = { from, to: dayIn(params.to) ?? from };
    const kirana = kiranaOf(records, booking ? [booking] : confirmedBetween(records, days.from, days.to));
    const groups = byVendor({ records, kit }, kirana.toBuy);
    const chosen = groups.find((group) => shopOf(group) === params.shop);
    const list = chosen ? { days, toBuy: chosen.lines } : { ...kirana, days };

    return (
        <PaperSender
            title={t('sender.title.kirana')}
            startsIn={LANGUAGES.find((one) => one === params.language)}
            emptyText={t('sender.none.shopping')}
            make={(context) => (groups.length > 0 ? kiranaPaper({ ...context, list }) : null)}
        >
            {groups.length > 1 && (
                <ChipRow
                    label={t('sender.shop')}
                    options={[
                        { value: ALL_SHOPS, title: t('sender.shop.all') },
                        ...groups.map((group) => ({ value: shopOf(group), title: group.title })),
                    ]}
                    value={chosen ? shopOf(chosen) : ALL_SHOPS}
                    onChange={(shop) => navigation.setParams({ shop })}
                />
            )}
        </PaperSender>
    );
}
