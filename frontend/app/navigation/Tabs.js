import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TAB_ROUTES } from './routes.js';
import { screenLayout } from './ScreenFrame.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();

export default function Tabs() {
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={screenLayout}
            tabBar={(props) => <TabBar {...props} />}
        >
            {TAB_ROUTES.map(({ name, load }) => (
                <Tab.Screen key={name} name={name} getComponent={load} />
            ))}
        </Tab.Navigator>
    );
}
