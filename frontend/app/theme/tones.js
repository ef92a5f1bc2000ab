// Class names are written out whole, because Tailwind finds them by reading the source.

export const TEXT_TONES = {
    ink: 'text-ink',
    brand: 'text-brand',
    muted: 'text-muted',
    canvas: 'text-canvas',
    onBar: 'text-onBar',
    bar: 'text-bar',
    danger: 'text-danger',
    warning: 'text-warning',
    success: 'text-success',
    info: 'text-info',
};

/** The ground on which each tone's text is readable. */
export const SOFT_GROUNDS = {
    brand: 'bg-tint',
    muted: 'bg-tint',
    danger: 'bg-dangerSoft',
    warning: 'bg-warningSoft',
    success: 'bg-successSoft',
    info: 'bg-infoSoft',
};

/** Each status has a shape of its own, so that it is never told by colour alone. */
export const STATUS_LOOKS = {
    enquiry: { tone: 'warning', icon: 'question' },
    confirmed: { tone: 'info', icon: 'dot-fill' },
    completed: { tone: 'success', icon: 'check' },
    cancelled: { tone: 'danger', icon: 'x' },
};
