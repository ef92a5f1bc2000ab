/** Runs in the page, and lists what is wrong with the top dialog, or else the screen, as a Marathi reader sees it. */
export function findFlaws(offeredNames = []) {
    // Names that Marathi writes in Latin letters too, the language picker's own, emails, references, recovery codes
    // and an English name that is being offered.
    const STAYS_LATIN = /UPI|PDF|CSV|English|Rs\.|\S+@\S+|\b[A-Z\d]{3,5}(-[A-Z\d]{4,5})+\b|^“.*” वापरा$/g;
    const CONTROLS = 'button, input, textarea, select, [role=button], [role=tab], [role=radio], [role=checkbox]';
    const SLACK = 1.5;

    const flaws = new Set();
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const shown = (selector) => [...root.querySelectorAll(selector)].filter((element) => element.checkVisibility());

    function checkWords(text) {
        const ownWords = offeredNames.reduce((rest, name) => rest.replaceAll(name, ''), text);
        if (/[A-Za-z]{2}/.test(ownWords.replace(STAYS_LATIN, ''))) flaws.add(`English or a raw key: ${text}`);
    }

    function closestWhere(element, matches) {
        while (element && !matches(getComputedStyle(element))) element = element.parentElement;
        return element;
    }
    const scrollsSideways = (element) => closestWhere(element, (style) => style.overflowX === 'auto');
    const layerOf = (element) =>
        closestWhere(element, (style) => style.overflowY === 'auto' || style.position === 'absolute');

    function checkFit(element, word, boxes) {
        if (new Set(boxes.map((box) => Math.round(box.top))).size > 1) flaws.add(`Broken across lines: ${word}`);
        if (scrollsSideways(element)) return;
        const frames = [element.closest(CONTROLS), closestWhere(element, (style) => style.overflowX === 'hidden')];
        const edges = [
            { left: 0, right: innerWidth },
            ...frames.filter(Boolean).map((frame) => frame.getBoundingClientRect()),
        ];
        if (edges.some(({ left, right }) => boxes[0].left < left - SLACK || boxes[0].right > right + SLACK))
            flaws.add(`Cut off: ${word}`);
    }

    const placed = [];
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const { currentNode: node } = texts;
        const element = node.parentElement;
        if (!element.checkVisibility() || element.closest('noscript')) continue;
        checkWords(node.data);
        for (const { 0: word, index } of node.data.matchAll(/[^\s\-–—/\uE000-\uF8FF]+/g)) {
            const range = document.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const boxes = [...range.getClientRects()].filter((box) => box.width > 0);
            if (boxes.length === 0) continue;
            if (!word.includes('@')) checkFit(element, word, boxes);
            placed.push({ word, element, box: boxes[0], layer: layerOf(element) });
        }
    }

    // A line's box is taller than its letters, so only words that share most of a line can collide.
    const collide = (a, b) =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
        Math.abs(a.top + a.bottom - b.top - b.bottom) < a.height;
    placed.forEach((one, at) => {
        const other = placed
            .slice(0, at)
            .find(({ element, layer, box }) => element !== one.element && layer === one.layer && collide(box, one.box));
        if (other) flaws.add(`Overlap: ${other.word} and ${one.word}`);
    });

    for (const element of shown('[aria-label], [placeholder], [alt]')) {
        for (const name of ['aria-label', 'placeholder', 'alt']) checkWords(element.getAttribute(name) ?? '');
    }
    for (const control of shown(CONTROLS)) {
        const { width, height } = control.getBoundingClientRect();
        if (Math.min(width, height) < 43.5) flaws.add(`Too small to tap: ${control.ariaLabel ?? control.textContent}`);
    }
    return [...flaws];
}
