import { Image } from 'expo-image';
import { Box } from '../../../components/elements';
import Glyph from '../../../components/Glyph.js';
import usePhoto from '../../../parts/usePhoto.js';

/** A dish's photo in its row, which names it. */
export default function DishPhoto({ photoKey }) {
    const { uri } = usePhoto(photoKey);
    return (
        <Box aria-hidden className="h-12 w-12 items-center justify-center overflow-hidden rounded-lg bg-tint">
            {uri ? (
                <Image source={{ uri }} alt="" cachePolicy="none" style={{ width: '100%', height: '100%' }} />
            ) : (
                <Glyph name="image" tone="muted" />
            )}
        </Box>
    );
}
