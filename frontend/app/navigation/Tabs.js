import { useContext } from 'react';
import { AfterHomeContext } from '../pages/AfterHome.js';
import home from '../screens/home/routes.js';
import { createTabs } from './navigators';
import { screenLayout } from './ScreenFrame.js';
import TabBar from './TabBar.js';
import { TABS } from './tabList.js';
import useWarmUps from './useWarmUps.js';

const Tab = createTabs();

const Blank = () => null;

export default function Tabs() {
    const afterHome = useContext(AfterHomeContext);
    const routes = afterHome?.TAB_ROUTES ?? home;
    useWarmUps(afterHome?.WARM_UPS);
    const pageOf = (name) => routes.find((route) => route.name === name)?.load() ?? Blank;
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={screenLayout}
            tabBar={(props) => <TabBar {...props} />}
        >
            {TABS.map(({ name }) => (
                <Tab.Screen key={name} name={name} getComponent={() => pageOf(name)} />
            ))}
        </Tab.Navigator>
    );
}
