import { typedFrom } from '@catering/domain/records/readForm.js';
import { DRAFT_FIELDS, taxModeOf } from '@catering/domain/rules/bookingDraft.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import FormField from '../../../forms/FormField.js';
import OptionalFields from './OptionalFields.js';
import RepeatNotice from './RepeatNotice.js';
import TaxFields from './TaxFields.js';
import PriceLines from '../bill/PriceLines.js';

export default function PricePanel({ form, draft, reading: { price, uncharged, unpriced, isParcel, errors } }) {
    const { t, format } = useLanguage();
    const records = useRecords();

    const { basis, perPlate } = price;
    const namesOf = (dishes) =>
        format.list(
            dishes
                .map((dish) => records.stored('menu_item', dish.menu_item_id))
                .filter(Boolean)
                .map((item) => format.name(item)),
        );
    const setRate = (rate) =>
        form.setValue('rate_per_plate', typedFrom(DRAFT_FIELDS, { rate_per_plate: rate }).rate_per_plate);
    const rateHints = {
        manual: t('bookingForm.rateUnused'),
        lines: isParcel ? t('bookingForm.rateNotNeeded') : null,
        package: t('bookingForm.rateFromPackage', { rate: perPlate }),
        dishes: perPlate ? t('bookingForm.rateFromDishes', { rate: perPlate }) : null,
    };
    const optional = [
        { name: 'discount', label: t('price.discount') },
        {
            name: 'extra_charges',
            label: t('bill.extra'),
            after: <FormField form={form} name="extra_note" label={t('bookingForm.extraNote')} />,
        },
        { name: 'manual_total', label: t('price.basis.manual'), hint: t('bookingForm.manualHint') },
    ];

    return (
        <Panel title={t('bookingForm.price')} icon="tag">
            {draft.copied && <RepeatNotice form={form} draft={draft} price={price} />}
            <FormField
                form={form}
                name="rate_per_plate"
                label={t('bookingForm.rate')}
                hint={rateHints[basis]}
                onBlur={form.checkOnLeaving('rate_per_plate')}
            />
            {uncharged && (
                <Notice
                    tone="warning"
                    title={t('bookingForm.uncharged', { amount: uncharged.perPlate })}
                    text={t('bookingForm.unchargedDishes', { names: namesOf(uncharged.dishes) })}
                >
                    <PillButton
                        compact
                        variant="outlined"
                        title={t('bookingForm.setRate', { rate: uncharged.rate })}
                        onPress={() => setRate(uncharged.rate)}
                        className="self-start"
                    />
                </Notice>
            )}
            {unpriced.length > 0 && (
                <Notice tone="warning" text={t('bookingForm.unpriced', { names: namesOf(unpriced) })} />
            )}
            <OptionalFields form={form} inputs={optional} />
            <TaxFields form={form} mode={taxModeOf(draft)} />
            {price.total !== null && !errors.discount && <PriceLines bill={price} />}
        </Panel>
    );
}
