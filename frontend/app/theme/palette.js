import { createContext, useContext } from 'react';
import palettes from './palettes.json';

export const PALETTES = Object.fromEntries(
    Object.entries(palettes).map(([name, colors]) => [
        name,
        { colors, isDark: name === 'charcoal', shadow: { boxShadow: `0 1px 4px ${colors.ink}24` } },
    ]),
);

export const PaletteContext = createContext(PALETTES.saffron);

/** `{ colors, isDark, shadow }`, for what a class name cannot reach. */
export const usePalette = () => useContext(PaletteContext);

/** What dims the page under a dialog or sheet, in every theme. */
export const BACKDROP = 'rgba(0, 0, 0, 0.55)';
