// How people spell each sound in Latin letters. A line is a sound, or a pattern of them (see sounds.js), then its usual
// spellings, then after a slash the unusual ones. `-` is no letter at all, and `…` ends a word that is still being typed.

export const DEVANAGARI_LETTERS = `
अ / a e u o i - | आ a aa / o e u | इ i ee / e y ea ie ei - | ई i ee / e y ea ie ei - | उ u oo / o ou ew ue w | ऊ u oo / o ou ew ue w
ऋ ru ri / r ra | ए e / ie a ai ay ei ey ea i | ऐ ai ay ei ae / e a ey i y | ओ o / oa ow oo ou u au | औ au ou ow / o av aw ao
ॲ a e / ae | ऑ o a au aw / ou oa | ं n / m - | ः h -
क k q / c ch kh | ख kh / k q ch | ग g / gh gu | घ gh / g | ङ n | च ch / c | छ chh ch | ज j z / g jh | झ jh z zh / j | ञ n
ट t / th | ठ th / t | ड d / dh | ढ dh / d | ण n | त t / th | थ th / t | द d / dh th | ध dh / d | न n
प p / f | फ f ph / p | ब b / v bh w | भ bh / b v | म m | य y / j - | र r | ल l | ळ l | व v w / b
श sh / s ch | ष sh / s | स s / sh c z | ह h / -`;

export const DEVANAGARI_IN_CONTEXT = [
    // The unwritten a is spoken only where it is needed, and English spells it as e beside these.
    'अ(?!…?$)|(?<=^C?|[क-हं]C|[यव])अ a',
    '(?<=V.*)अ|अ(?=…) -',
    'अ(?=र(C|अ?$|अ?…)|ह|दअ?[…]?$)|(?<=[यह])अ e',
    '(?<=V.*)अ(?=[नमल]अ?…?$|…) e o',
    '(?<=ओर)अ e',
    '(?<=^व)यअ e',
    '(?<=^व)य(?=…) -',
    '(?<=VC)रअ ar',
    '(?<=^म)[अउओ](?=ह|…) o u',
    'आ…?$ ah',
    // i, y and their neighbours.
    '[इई]…?$ y ie ey',
    '[इई]य i y',
    '(?<=V)[इई] y yi',
    '(?<=V)य[इई] i',
    '(?<=.)य i',
    '(?<=V)यअ e',
    '^अ(य(य)?|(?=…)) iy',
    'ए(?=…?$) ey ay',
    'ए(?=[खगनरल]अ?…?$|…) ai ei',
    'ए(?=ह) a',
    '^ए ye',
    'ओ oa',
    '(?<=C)य(?=V) ay',
    '(?<=C)य[उऊ] u ew eu',
    'आ[इईय]अ? / i y igh ie ia io',
    // v, u and o after a vowel: Rao, Gaonkar, Raut.
    '(?<=आं?)व o u on',
    '(?<=[अए])व(?=अ?…?$) o',
    '(?<=[अए])व(?=अ?[क-ह…]) u o',
    '(?<=V)[उऊ] o v w',
    '(?<=[आ])ं(?=व|…) -',
    'वह v w',
    // Nasals.
    'ं(?=[प-मव]|…?$)|(?<=ओ)ं m',
    'ं(?=…?$) -',
    '(?<=ं)ह gh g',
    '(?<=ं)ग(?=अ?…?$) gh',
    // Joined letters, and the first halves of them.
    'जञ|ज(?=अ?…) dny gy dy dn jn jny gn gny',
    'क[षस]|क(?=अ?…) x ks',
    '^ऋ hru hri',
    '(?<=C)र[इउ] ri ru',
    '[शष](?=C|अ?…) s',
    '(C)(?=\\1)|[कगचजटडतदपब](?=[खघछझठढथधफभ]) -',
    'च(?=[चछ]) c',
    '(?<=.)[तट] th',
    'क(?![इईएऐ]) c',
    '(?<=V)क ck',
    'क(?=[इईए]) qu',
    // Unusual ones that fit only in some places.
    '(?<=.)[चझ] / s',
    '(?<=.)ज / s dg',
    '(?<=.)[डढ] / r rh',
    '(?<=.)[रळ] / d',
    '(?<=.)ळ / zh',
    '(?<=.)म(?=C|अ?…?$) / n',
    '(?<=.)व / u o',
    '(?<=V.*C)[आउ](?=C) / -',
    '(?<=C)रअ / er',
    '(?<=C)य[ओऑ] / eo',
    '(?<=C)आ(?=[लनद…]) / au ua',
    '^स / sc',
    'ज[अए] / ge',
    // English endings.
    'शअन / tion sion',
    'चअरअ / ture',
    'अलअ$ / le',
    'अरअ$ / re',
    'सअ$ / ce se',
];

export const LATIN_IN_CONTEXT = [
    'aa a',
    'a aa',
    'ee i',
    'i ee',
    'oo u',
    'u oo',
    '(?<=V.*C)a(?=C|$) -',
    '(?<=VCh?)(?=C) a',
    '(?<=.)(i|y|ee|ey)$|(?<=V)[iy] i y',
    'iy?a ia iya',
    'ey$ e',
    'ai|ei ai ei',
    'au|ou au ou ow',
    '[vw] v w',
    '(?<=a)[vo]$ v o',
    'ph|f ph f',
    'jh|z jh z',
    'q k',
    'x|ksh? x ksh',
    'dn(y|(?=…))|gy|^dy dny gy dy',
    'sh?(?=r) s sh',
    '(?<=C)r[iu] ri ru',
    '(C)(?=\\1) -',
    '[ck] / c k',
    '[jz] / j z',
    'h / -',
];
