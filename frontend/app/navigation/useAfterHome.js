import * as afterHome from './afterHome.js';

/** On a phone the whole app is one bundle, whose modules run at their first use. */
export default function useAfterHome() {
    return { afterHome, opensAtHome: false };
}
