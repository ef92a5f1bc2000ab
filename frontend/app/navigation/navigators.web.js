import { createNavigatorFactory, StackRouter, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState } from 'react';
import { Box } from '../components/elements';

// The stock navigators wrap each screen in a dozen views for headers and transitions that the app does not use, and
// throw away a covered screen's layout, which Back then has to work out again.

function Screens({ routes, current, descriptors }) {
    return (
        <Box className="relative isolate flex-1">
            {routes.map(({ key }) => (
                <Box key={key} aria-hidden={key !== current.key} className="web-screen bg-canvas">
                    {descriptors[key].render()}
                </Box>
            ))}
        </Box>
    );
}

function Stack(props) {
    const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
    return render(<Screens routes={state.routes} current={state.routes[state.index]} descriptors={descriptors} />);
}

function Tabs({ tabBar, ...props }) {
    const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
    const current = state.routes[state.index];
    const [visited, setVisited] = useState([current.key]);
    if (!visited.includes(current.key)) setVisited([...visited, current.key]);
    const routes = state.routes.filter(({ key }) => visited.includes(key));
    return render(
        <Box className="flex-1">
            <Screens routes={routes} current={current} descriptors={descriptors} />
            {tabBar({ state, navigation })}
        </Box>,
    );
}

export const createStack = createNavigatorFactory(Stack);
export const createTabs = createNavigatorFactory(Tabs);
