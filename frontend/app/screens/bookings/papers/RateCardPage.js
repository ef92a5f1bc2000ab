import ChipRow from '../../../components/ChipRow.js';
import { rateCardPaper } from '../../../documents/rateCard.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import PaperSender from './PaperSender.js';

const CONTENTS = ['packages', 'menu'];

export default function RateCardPage({ route, navigation }) {
    const { t } = useLanguage();
    const hasPackages = useRecords()
        .all('package')
        .some(({ archived }) => !archived);
    const of = CONTENTS.find((one) => one === route.params?.of) ?? (hasPackages ? 'packages' : 'menu');
    return (
        <PaperSender
            title={t('sender.title.rateCard')}
            emptyText={t(`sender.none.${of}`)}
            make={(context) => rateCardPaper({ ...context, of })}
        >
            <ChipRow
                label={t('papers.rateCard')}
                options={CONTENTS.map((value) => ({ value, title: t(`sender.rateCard.${value}`) }))}
                value={of}
                onChange={(chosen) => navigation.setParams({ of: chosen })}
            />
        </PaperSender>
    );
}
