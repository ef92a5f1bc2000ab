import { createURL } from 'expo-linking';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export default function linking({ TAB_ROUTES, PUSHED_ROUTES, SIGNED_OUT_ROUTES }) {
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
