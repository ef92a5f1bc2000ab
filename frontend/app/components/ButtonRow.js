import { Box } from './elements';

/** Buttons side by side that wrap when they do not fit. Give each `className="grow"` to fill the line. */
export default function ButtonRow({ children }) {
    return <Box className="flex-row flex-wrap items-center gap-2">{children}</Box>;
}
