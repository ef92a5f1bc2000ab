import { createContext, useContext } from 'react';

/** What `navigation/afterHome.js` exports, or null until it has loaded. */
export const AfterHomeContext = createContext(null);

/** Draws the part of that name. Home opens its forms through this, so that it does not wait for their code. */
export default function AfterHome({ part, ...props }) {
    const Part = useContext(AfterHomeContext)?.[part];
    return Part ? <Part {...props} /> : null;
}
