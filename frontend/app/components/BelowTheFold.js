import { useDeferredValue } from 'react';

/** Draws its children just after the screen's first paint, so that what is in view does not wait for them. */
export default function BelowTheFold({ children }) {
    return useDeferredValue(true, false) ? children : null;
}
