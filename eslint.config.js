import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP = 'frontend/app';
const TESTS = ['**/*.test.js', '**/tests/**', '**/testing/**'];

const BELOW_SCREENS = ['components', 'commands', 'store', 'documents', 'services', 'theme', 'i18n', 'assets'];

// Folders from the top floor down. Each may import only those after it, so no two import each other, and one that is
// not listed may import none.
function floors(parent, ...order) {
    const folders = readdirSync(new URL(parent, import.meta.url), { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map(({ name }) => [name, order.includes(name) ? order.slice(order.indexOf(name) + 1) : []]);
    return { [parent]: Object.fromEntries(folders) };
}

// What each folder may import of its siblings. The app and the backend may also import all of domain/.
const LAYERS = {
    domain: { values: [], records: ['values'], rules: ['records', 'values'] },
    backend: { routes: ['services'], services: ['database'], database: [] },
    [APP]: {
        screens: ['parts', 'forms', 'pages', ...BELOW_SCREENS],
        parts: ['forms', 'pages', ...BELOW_SCREENS],
        forms: ['pages', ...BELOW_SCREENS],
        pages: BELOW_SCREENS,
        components: ['services', 'theme', 'i18n', 'assets'],
        commands: ['store', 'services'],
        sync: ['store', 'services'],
        documents: ['i18n'],
        store: [],
        services: [],
        theme: [],
        i18n: [],
    },
    ...floors(`${APP}/screens`, 'home', 'bookings', 'kitchen', 'books', 'account'),
    ...floors(
        `${APP}/screens/bookings`,
        ...[
            'calls',
            'calendar',
            'detail',
            'status',
            'form',
            'customers',
            'payments',
            'dues',
            'papers',
            'crew',
            'list',
            'bill',
        ],
    ),
    ...floors(`${APP}/screens/kitchen`, 'menuImport', 'kirana', 'menu', 'godown', 'ingredients', 'ai'),
    ...floors(`${APP}/screens/books`, 'reports', 'expenses', 'staff', 'vendors'),
    ...floors(`${APP}/screens/account`, 'gates', 'more', 'settings', 'signIn', 'security', 'changes'),
};
const PARTS = { domain: [], backend: ['domain'], frontend: ['domain'] };

const zonesWithin = (parent, folders) =>
    Object.entries(folders).map(([folder, allowed]) => ({
        target: `./${parent}/${folder}`,
        from: `./${parent}`,
        except: [folder, ...allowed, ...(parent === '.' ? ['node_modules', 'package.json'] : [])],
        message: `${folder}/ may import only ${[...allowed, 'libraries'].join(', ')}.`,
    }));
const zones = [['.', PARTS], ...Object.entries(LAYERS)].flatMap((layer) => zonesWithin(...layer));

const banned = (message, ...selectors) => selectors.map((selector) => ({ selector, message }));

const MISSING_ON_HERMES = [
    ...banned(
        'Hermes lacks this.',
        'MemberExpression[property.name="toSorted"]',
        'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    ),
    ...banned(
        "Locale data differs from phone to phone: use i18n's format or domain/values.",
        'MemberExpression[object.name="Intl"]',
        'MemberExpression[property.name=/^toLocale/]',
    ),
];

const IMPURE = banned(
    'domain/ has no clock or randomness: pass in today, now or an id.',
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'CallExpression[callee.name="Date"]',
    'MemberExpression[object.name="Date"][property.name="now"]',
    'MemberExpression[object.name="Math"][property.name="random"]',
    'ImportDeclaration[source.value="uuid"] > ImportSpecifier[imported.name=/^v[1467]$/]',
);

const WORDS = '/[A-Za-z\\u0900-\\u097F]/';
const TEXT_PROP =
    '/^(label|title|subtitle|placeholder|hint|message|text|alt|aria-label)$|(Label|Title|(?<!enterKey)Hint|Text)$/';
const TEXT_SLOTS = [
    `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer`,
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
];
const LITERAL_TEXT = banned(
    'Interface text goes through t(), in English and Marathi.',
    `JSXText[value=${WORDS}]`,
    `JSXAttribute[name.name=${TEXT_PROP}] > Literal[value=${WORDS}]`,
    ...TEXT_SLOTS.flatMap((slot) =>
        [slot, `${slot} > :matches(ConditionalExpression, LogicalExpression)`].flatMap((parent) => [
            `${parent} > Literal[value=${WORDS}]`,
            `${parent} > TemplateLiteral > TemplateElement[value.cooked=${WORDS}]`,
        ]),
    ),
);

const noImportOf = (message, ...group) => ['error', { patterns: [{ group, message }] }];

export default defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', 'frontend/android/', 'frontend/ios/', 'test-results/']),
    expo,
    {
        languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
        // Only this project's modules are followed, which keeps the import rules quick.
        settings: {
            'import/ignore': ['node_modules', '\\.(json|css|png|ttf)$'],
            'import/resolver': { node: { preserveSymlinks: false } },
        },
        rules: {
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/named': 'error',
            'import/default': 'error',
            'prefer-const': 'error',
            // The React Compiler silently skips a component that it cannot follow, which then redraws more than it needs to.
            'react-hooks/todo': 'error',
        },
    },
    { ignores: [`${APP}/**`, 'domain/**'], languageOptions: { globals: globals.node } },
    { files: TESTS, languageOptions: { globals: globals.node } },
    { files: ['**/*.phone.test.js', 'frontend/tests/**'], languageOptions: { globals: globals.jest } },
    { files: ['bench/browser/**'], languageOptions: { globals: globals.browser } },
    // The benchmark's peers are installed only when it runs.
    { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
    // Playwright's fixtures call a `use` that is not React's.
    { files: ['tests/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
    {
        ignores: TESTS,
        rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
    },
    {
        files: [`${APP}/**`],
        ignores: TESTS,
        rules: {
            'no-restricted-syntax': ['error', ...MISSING_ON_HERMES, ...LITERAL_TEXT],
            'no-restricted-imports': noImportOf('A phone has no Node.', 'node:*'),
        },
    },
    {
        files: ['domain/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-syntax': ['error', ...MISSING_ON_HERMES, ...IMPURE],
            'no-restricted-globals': ['error', 'process', 'window', 'crypto', 'performance', 'fetch', 'setTimeout'],
            'no-restricted-imports': noImportOf('domain/ runs on the phone and the server alike.', 'react*', 'expo*'),
            'import/no-nodejs-modules': 'error',
        },
    },
]);
