import { businessIn } from '@catering/domain/rules/business.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { upiLink } from '@catering/domain/values/businessCodes.js';
import { inDigits } from './oneLanguage.js';

const businessOf = ({ records, kit }) => businessIn(currentSettings(records), kit.language);

/** `{ name, logo, address, contacts }` in the kit's language. */
export function letterhead({ records, kit }) {
    const { t } = kit;
    const { business_name, business_address, business_phone: phone, gstin, fssai, logo } = businessOf({ records, kit });
    return {
        name: inDigits(kit, business_name),
        logo,
        address: inDigits(kit, business_address),
        contacts: [
            phone && t('papers.phone', { phone }),
            gstin && t('papers.gstinIs', { gstin }),
            fssai && t('papers.fssaiIs', { fssai }),
        ].filter(Boolean),
    };
}

/** A paper's `terms`. */
export function termsOf(context) {
    const text = inDigits(context.kit, businessOf(context).terms);
    return text && { heading: context.kit.t('papers.terms'), text };
}

/** A paper's `pay`: the UPI ID, and the link for its QR code. */
export function payOf({ records, kit: { t } }) {
    const { upi_id: id, business_name: name } = businessIn(currentSettings(records), 'en');
    return id && { label: t('papers.payByUpi'), id, link: upiLink(id, name) };
}
