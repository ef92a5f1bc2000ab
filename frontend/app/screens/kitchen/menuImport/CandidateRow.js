import { View } from 'react-native';
import ChipRow from '../../../components/ChipRow.js';
import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import RoundButton from '../../../components/RoundButton.js';
import Tag from '../../../components/Tag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import DishRow from '../menu/DishRow.js';

const vegOptions = (t) => [
    { value: true, title: t('common.veg') },
    { value: false, title: t('common.nonVeg') },
];

/** A row of the review: a category with its `members`, a dish, or a line that could not be read. */
export default function CandidateRow({ row, onChange, onEdit }) {
    const { t, format, language } = useLanguage();
    const name = row.members ? row.category : (row.unread?.text ?? format.name(row));
    const action = <RoundButton variant="bare" icon="pencil" label={t('ai.edit', { name })} onPress={onEdit} />;
    const checked = (row.members ?? [row]).some(({ isTicked }) => isTicked);
    const ticking = { action, checked, onPress: () => onChange({ isTicked: !checked }) };

    if (row.unread) {
        const { line, reason } = row.unread;
        const detail = t('ai.unreadLine', { line, reason: t(`ai.unread.${reason}`) });
        return <ListRow action={action} lead={<Glyph name="alert" tone="warning" />} title={name} detail={detail} />;
    }
    if (row.members) {
        return (
            <ListRow
                {...ticking}
                tinted
                title={name}
                detail={t('tableCount.menu_item', { count: row.members.length })}
            />
        );
    }

    const isUnsure = row.veg === null;
    const otherName = row.name_en && row.name_mr && (language === 'mr' ? row.name_en : row.name_mr);
    return (
        <View>
            <DishRow
                {...ticking}
                dish={row}
                {...(isUnsure && { lead: <Glyph name="question" tone="warning" size={20} /> })}
                {...(otherName && { detail: format.name({ name_en: otherName }) })}
            >
                {row.isKnown && <Tag tone="info" title={t('ai.alreadyOnMenu')} />}
                {row.isRepeat && !row.isKnown && <Tag tone="warning" title={t('ai.listedTwice')} />}
                {row.alike && <Tag tone="muted" title={t('ai.soundsLike', { name: format.name(row.alike) })} />}
            </DishRow>
            {isUnsure && checked && (
                <View className="-mt-px border-b border-tint bg-surface pb-2 pl-12 pr-4">
                    <ChipRow
                        label={t('ai.vegOrNot', { name })}
                        options={vegOptions(t)}
                        value={null}
                        onChange={(veg) => onChange({ veg })}
                    />
                </View>
            )}
        </View>
    );
}
