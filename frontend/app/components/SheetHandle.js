import { Box } from './elements';

export default function SheetHandle() {
    return (
        <Box className="items-center rounded-t-2xl bg-tint py-2">
            <Box className="h-1 w-10 rounded-full bg-outline" />
        </Box>
    );
}
