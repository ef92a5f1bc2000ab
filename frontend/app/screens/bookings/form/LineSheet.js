import { earlierLines } from '@catering/domain/rules/bookingLines.js';
import { mostUsedFirst } from '@catering/domain/rules/dishPicking.js';
import { pick } from '@catering/domain/values/collections.js';
import { hasDevanagari } from '@catering/domain/values/plainText.js';
import { nameFinder } from '@catering/domain/values/sameName.js';
import { searchIn, similarIn } from '@catering/domain/values/search.js';
import { useState } from 'react';
import { Box } from '../../../components/elements';
import SearchField from '../../../components/fields/SearchField.js';
import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import LongList from '../../../components/LongList.js';
import Sheet from '../../../components/Sheet.js';
import VegMark from '../../../components/VegMark.js';
import { languageKit } from '../../../i18n/languageKit.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { nameTexts } from '../../../pages/names.js';
import { useRecords } from '../../../store/hooks.js';

const USUAL_UNITS = {
    children: 'guest',
    jain: 'guest',
    drivers: 'guest',
    transport: 'lump',
    counter: 'lump',
    servers: 'lump',
    gas: 'lump',
    water: 'pcs',
};

function offersOf(records) {
    const nameIn = (language, id) => languageKit({ language }).t(`lines.usual.${id}`);
    const usual = Object.entries(USUAL_UNITS).map(([id, unit]) => ({
        id,
        unit,
        name_en: nameIn('en', id),
        name_mr: nameIn('mr', id),
    }));
    const isUsual = nameFinder(usual);
    const dishes = records.all('menu_item').filter((dish) => !dish.archived);
    return [...usual, ...earlierLines(records).filter((line) => !isUsual(line)), ...mostUsedFirst(records, dishes)];
}

/** Asks what a new line is: one of the usual ones, one sold before, a dish of the menu, or a typed name. */
export default function LineSheet({
    onPick, // takes what `startLine` does
    onClose,
}) {
    const { t } = useLanguage();
    return (
        <Sheet title={t('lines.add')} onClose={onClose}>
            <Offers onPick={onPick} />
        </Sheet>
    );
}

function Offers({ onPick }) {
    const { t } = useLanguage();
    const [query, setQuery] = useState('');
    const offers = offersOf(useRecords());
    const knownAs = nameFinder(offers);
    const typed = query.trim();
    const typedRow = !!typed && !knownAs({ name: typed }) && (
        <ListRow
            lead={<Glyph name="plus" />}
            title={t('lines.useTyped', { name: typed })}
            onPress={() => onPick({ [hasDevanagari(typed) ? 'name_mr' : 'name_en']: typed })}
        />
    );

    return (
        <>
            <Box className="px-5 py-3">
                <SearchField value={query} onChange={setQuery} placeholder={t('lines.search')} />
            </Box>
            {typedRow}
            <LongList
                rows={typed ? searchIn(offers, typed, nameTexts) : offers}
                similar={() => similarIn(offers, typed, nameTexts)}
                filter={typed}
                renderItem={({ item }) => <Offer offer={item} onPick={onPick} />}
            />
        </>
    );
}

function Offer({ offer, onPick }) {
    const { format } = useLanguage();
    const isDish = !!offer.category_id;
    return (
        <ListRow
            lead={isDish && <VegMark veg={offer.veg} />}
            title={format.name(offer)}
            onPress={() => onPick(isDish ? { menu_item_id: offer.id } : pick(offer, ['name_en', 'name_mr', 'unit']))}
        />
    );
}
