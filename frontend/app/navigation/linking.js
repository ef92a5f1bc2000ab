import { createURL } from 'expo-linking';
import { PUSHED_ROUTES, SIGNED_OUT_ROUTES, TAB_ROUTES } from './routes.js';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export default function linking() {
    return {
        prefixes: [createURL('/')],
        config: {
            screens: {
                Tabs: { screens: pathsOf(TAB_ROUTES) },
                ...pathsOf(PUSHED_ROUTES),
                ...pathsOf(SIGNED_OUT_ROUTES),
            },
        },
    };
}
