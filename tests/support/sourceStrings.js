import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import babel from '@babel/core';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const FOLDERS = ['frontend/app', 'domain', 'backend'];
const NOT_PRODUCT = /node_modules|\.test(Data)?\.js$|i18n\/[a-z]{2}\//;

const CODE = /^[a-z]+(_[a-z]+)*$/;
const ERROR_CLASSES = ['Refusal', 'ApiError'];
const ZOD_CHECKS = ['min', 'max', 'int', 'regex', 'refine'];

function visit(file, visitor) {
    const options = { babelrc: false, configFile: false, parserOpts: { plugins: ['jsx'] } };
    babel.traverse(babel.parseSync(readFileSync(path.join(ROOT, file), 'utf8'), options), visitor);
}

const placeOf = (file, node) => `${file}:${node.loc.start.line}`;

const nameOf = ({ key }) => key?.name ?? key?.value;

/** The texts that an expression can plainly be: 'a', x ? 'a' : 'b', x ?? 'a'. */
function textsOf(node) {
    if (node?.type === 'StringLiteral') return [node.value];
    if (node?.type === 'ConditionalExpression') return [node.consequent, node.alternate].flatMap(textsOf);
    return node?.type === 'LogicalExpression' ? textsOf(node.right) : [];
}

/** The names in `t`'s second argument, or null where only running it would tell. */
function namesOf(node) {
    if (!node) return [];
    const isPlain = node.type === 'ObjectExpression' && node.properties.every((one) => one.key && !one.computed);
    return isPlain ? node.properties.map(nameOf) : null;
}

const patternOf = ({ quasis }) =>
    new RegExp(`^${quasis.map(({ value }) => value.cooked.replace(/\W/g, '\\$&')).join('.+')}$`);

/**
 * What the product's source says about strings:
 *   texts       every string literal, with a place where it stands
 *   templates   `{ pattern, place, inCall }` of each template that starts like a key
 *   calls       `{ key, names, place }` of each `t('key', { names })`
 *   codes       `{ code, place }` of each error code raised
 */
export function readSourceStrings() {
    const found = { texts: new Map(), templates: [], calls: [], codes: [] };
    const files = FOLDERS.flatMap((folder) =>
        readdirSync(path.join(ROOT, folder), { recursive: true }).map(
            (file) => `${folder}/${file.replace(/\\/g, '/')}`,
        ),
    );
    for (const file of files.filter((name) => name.endsWith('.js') && !NOT_PRODUCT.test(name))) {
        const raise = (node) => {
            for (const code of textsOf(node))
                if (CODE.test(code)) found.codes.push({ code, place: placeOf(file, node) });
        };
        visit(file, {
            StringLiteral: ({ node }) => void found.texts.set(node.value, placeOf(file, node)),
            TemplateLiteral({ node, parent }) {
                if (!/^[a-zA-Z]+\./.test(node.quasis[0].value.cooked)) return;
                const inCall = parent.callee?.name === 't';
                found.templates.push({ pattern: patternOf(node), place: placeOf(file, node), inCall });
            },
            CallExpression({ node }) {
                const [first, second] = node.arguments;
                if (ZOD_CHECKS.includes(node.callee.property?.name)) raise(node.arguments.at(-1));
                if (node.callee.name !== 't') return;
                for (const key of textsOf(first)) {
                    found.calls.push({ key, names: namesOf(second), place: placeOf(file, node) });
                }
            },
            NewExpression({ node }) {
                if (ERROR_CLASSES.includes(node.callee.name)) raise(node.arguments[0]);
            },
            ObjectProperty({ node }) {
                const isCode = nameOf(node) === 'code' || (nameOf(node) === 'error' && !file.startsWith('frontend'));
                if (isCode) raise(node.value);
            },
        });
    }
    return found;
}

/** The keys written in one strings file, repeats included, which importing it would hide. */
export function keysWrittenIn(file) {
    const keys = [];
    visit(file, { ObjectProperty: ({ node }) => void keys.push(nameOf(node)) });
    return keys;
}
