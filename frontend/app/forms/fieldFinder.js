import { offsetIn, scrollTo } from '../components/elements';

const ROOM_ABOVE = 16;

/** Knows where a form's fields stand, so that Save can move to the first one at fault. */
export default function createFieldFinder() {
    const frames = new Map();
    const inputs = new Map();
    const views = new Map();
    const keepIn = (map, name) => (node) => void (node ? map.set(name, node) : map.delete(name));

    const measure = async (name) => ({ name, y: await offsetIn(views.get('content'), frames.get(name)) });

    async function reveal(names) {
        const shown = names.filter((name) => frames.has(name));
        if (!views.has('content')) return inputs.get(shown[0])?.focus();
        const [first] = (await Promise.all(shown.map(measure))).sort((a, b) => a.y - b.y);
        if (!first) return undefined;
        inputs.get(first.name)?.focus();
        return views.has('scroller') && scrollTo(views.get('scroller'), Math.max(0, first.y - ROOM_ABOVE));
    }

    return {
        has: (name) => frames.has(name),
        reveal,
        keepFrame: (name) => keepIn(frames, name),
        keepInput: (name) => keepIn(inputs, name),
        keepScroller: keepIn(views, 'scroller'),
        keepContent: keepIn(views, 'content'),
    };
}
