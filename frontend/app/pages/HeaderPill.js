import PillButton from '../components/PillButton.js';

/** A worded button among a page's `actions`. It takes PillButton's props. */
export default function HeaderPill(buttonProps) {
    return <PillButton compact variant="outlined" className="mr-2 !max-w-[50%]" {...buttonProps} />;
}
