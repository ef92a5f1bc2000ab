import { bookingReference, quotationOf } from '@catering/domain/rules/occasion.js';
import { totalOf } from '@catering/domain/rules/pricing.js';
import { addressedTo, functionRow, functionSection, inWords, termsSection } from './bookingParts.js';
import { makePaper } from './makePaper.js';

/** The one quotation of a booking's whole occasion, or null when every function is cancelled. */
export function quotationPaper({ records, kit, today, booking }) {
    const context = { records, kit };
    const { t, format } = kit;
    const { functions, total } = quotationOf(records, booking);
    if (functions.length === 0) return null;

    const totalRow = { label: t('common.total'), value: format.money(total), strong: true };
    const isSingle = functions.length === 1;
    const sections = functions.map((one) => functionSection(context, one, isSingle ? [totalRow] : []));
    if (!isSingle) {
        const rows = functions.map((one) => functionRow(kit, one, format.money(totalOf(records, one))));
        sections.push({ heading: t('papers.allFunctions'), blocks: [{ kind: 'figures', rows: [...rows, totalRow] }] });
    }
    sections[sections.length - 1].blocks.push(inWords(kit, total));

    return makePaper(context, {
        title: t('papers.quotation'),
        ...addressedTo(context, booking, { reference: bookingReference(booking), day: today }),
        sections: [...sections, termsSection(context)],
    });
}
