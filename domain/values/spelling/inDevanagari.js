import { standardText } from '../standardText.js';
import { soundPattern } from './sounds.js';

const rules = (text) =>
    text
        .trim()
        .split(/\s+/)
        .map((rule) => rule.split('→'))
        .map(([source, sounds]) => [soundPattern(source, 'g'), sounds]);

// Spellings that an Indian word does not have.
const LOOKS_ENGLISH = soundPattern(
    'c(?![hc])|[qx]|ea|oa|oi|ow|igh|tion|ture|Cy$|[^l]ll$|[^hs]s$|(er|ed|ing|le|[rs]t|ss|ff)$|^(st|sp|bl|cl|fl|fr|gl|pl)',
);

// Each list runs in its order, and turns letters into the sounds of sounds.js.
const ENGLISH = rules(`
    tion|sion→शअन ture→चअर igh→आई ough→अफ que$→क qu→कव x→कस ck→क tch→च dge→ज ^kn→न ^wr→र wh→वह ph→फ th→थ sh→श ch→च
    c(?=[eiy])→स c→क g(?=e$|es$)→ज (?<=V)s(?=e$|V)→ज (C)\\1→$1$1_ (?<=C)le$→अल (?<=[^aeiou])ed$→ड
    a(?=Ces?$)→ए i(?=Ces?$)→आई o(?=Ces?$)→ओ u(?=Ces?$)→यऊ e(?=Ces?$)→ई (?<=V.*C)e(?=s?$)→ (C)\\1_→$1_
    ee|ea|ie→ई oo|ue→ऊ ai|ay→ए oa|ow$→ओ oi|oy→ऑय ou|ow→आऊ au|aw→ऑ ew→यऊ ey$|(?<=C)y$→ई (?<=C)y→इ
    [eiu]r(?!V)|(?<=V.*)or$→अर ar(?!V)→आर or(?!V)→ऑर a(?=ll?_?$)→ऑ a$→आ o$→ओ (?<=V.*)[aeo](?=[nlm]$)→अ
    a→ॲ e→ए i→इ o(?=CV)→ओ o→ऑ u(?=CV)→उ u→अ _→ t→ट d→ड v→वह z→झ`);
const INDIAN = rules(`
    dny|gy→जञ ksh|x→कष cch|chh→छ ch→च sh→श kh→ख gh→घ jh|z→झ th→थ dh→ध ph→फ bh→भ [cq]→क
    aa→आ ee|i$|(?<=C)y$→ई oo|u$→ऊ ai$→आई ai(?=CV)→आय ai→ऐ au|ou→औ a$→आ (?<=[vw])a(?=[dlr])→आ (?<=V.*C)a(?=CV$)→आ
    (?<=V)(C)(?=C)(?![yrhvw]|\\1)(?<![nrsशय])(?!(?<=m)[pb])→$1अ a→अ e→ए i→इ o→ओ u→उ (?<=V)d(?=V)→ड t→त d→द`);
const EITHER = rules(`
    (?<=V)n(?=[kgjक-झट-ढत-ध])|(?<=V)m(?=[pbफभ])→ं b→ब [cq]→क f→फ g→ग h→ह j→ज k→क l→ल m→म n→न p→प r→र s→स [vw]→व y→य`);

const SIGN_OF_VOWEL = Object.fromEntries(
    'अ आा इि ईी उु ऊू ॲॅ एे ऐै ऑॉ ओो औौ'.split(' ').map((pair) => [pair[0], pair[1] ?? '']),
);

/** One of `plainWords`, from Latin letters into Devanagari by its sound alone: a guess, since a is both अ and आ. */
export const inDevanagari = (word) =>
    standardText(
        [...(LOOKS_ENGLISH.test(word) ? ENGLISH : INDIAN), ...EITHER]
            .reduce((text, [pattern, sounds]) => text.replace(pattern, sounds), word)
            .replace(/([क-ह])(?=[क-ह])/g, '$1्')
            .replace(/([क-ह])([अ-औॲ])/g, (_, consonant, vowel) => consonant + SIGN_OF_VOWEL[vowel]),
    );
