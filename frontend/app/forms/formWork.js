import { createContext } from 'react';

/** Gives a form page's inputs its `work`. */
export const FormWorkContext = createContext(null);

/** What a form is in the middle of: uploads that Save must wait for, and the save itself. */
export default function createFormWork() {
    const pending = new Set();
    let saves = 0;

    return {
        /** Holds Save back until the promise settles, and returns it. */
        waitFor(promise) {
            pending.add(promise);
            return promise.finally(() => pending.delete(promise));
        },

        /** Resolves to false if something that was waited for failed, so that the owner sees why before saving. */
        settled: async () => (await Promise.allSettled([...pending])).every(({ status }) => status === 'fulfilled'),

        saving(save) {
            saves += 1;
            return (async () => save())().finally(() => (saves -= 1));
        },

        isSaving: () => saves > 0,
    };
}
