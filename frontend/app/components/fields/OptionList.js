import { searchIn, similarIn } from '@catering/domain/values/search.js';
import { useMemo, useState } from 'react';
import { useLanguage } from '../../i18n/useLanguage.js';
import { Box } from '../elements';
import EmptyState from '../EmptyState.js';
import ListRow from '../ListRow.js';
import LongList from '../LongList.js';
import SearchField from './SearchField.js';

const FITS_WITHOUT_SEARCH = 7;
const textsOf = (option) => option.texts ?? [option.title, option.detail];

/** The searchable body of a sheet that picks one or several things. */
export default function OptionList({
    options, // [{ value, title, detail?, lead?, amount?, texts? }]; `texts` are searched instead of the title and detail
    isChosen, // value => boolean
    onPress,
}) {
    const { t } = useLanguage();
    const [query, setQuery] = useState('');
    const found = useMemo(() => (query.trim() ? searchIn(options, query, textsOf) : options), [options, query]);

    return (
        <>
            {options.length > FITS_WITHOUT_SEARCH && (
                <Box className="px-5 py-3">
                    <SearchField value={query} onChange={setQuery} />
                </Box>
            )}
            <LongList
                rows={found}
                similar={() => similarIn(options, query, textsOf)}
                filter={query}
                keyExtractor={(option) => String(option.value)}

                ListEmptyComponent={
                    <EmptyState icon="search" title={query ? t('common.nothingFound') : t('common.nothingYet')} />
                }
                renderItem={({ item: { value, title, detail, lead, amount } }) => (
                    <ListRow
                        title={title}
                        detail={detail}
                        lead={lead}
                        value={amount}
                        checked={isChosen(value)}
                        onPress={() => onPress(value)}
                    />
                )}
            />
        </>
    );
}
