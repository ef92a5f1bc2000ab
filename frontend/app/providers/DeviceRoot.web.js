import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TABS } from '../navigation/tabList.js';
import { listenForInstallOffer } from '../services/homeScreen.js';
import { followReleases } from '../services/releases.js';

// Any other screen may be a form, or lie over one.
const RESTING_LINKS = ['welcome', ...TABS.map(({ path }) => path)].map((path) => `/${path}`);

const isAtRest = () =>
    RESTING_LINKS.includes(window.location.pathname) && !document.querySelector('[role=dialog], [type=password]');

export default function DeviceRoot({ children }) {
    useEffect(() => {
        listenForInstallOffer();
        followReleases(isAtRest);
    }, []);
    return <SafeAreaProvider>{children}</SafeAreaProvider>;
}
