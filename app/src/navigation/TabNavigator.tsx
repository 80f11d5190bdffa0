import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AssistantScreen } from '../screens/Assistant/AssistantScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { MountainsScreen } from '../screens/Mountains/MountainsScreen';
import { DeferredTab } from './DeferredTab';
import { TabBar } from './TabBar/TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** Staggered, so that no two tabs are mounted in one commit. */
const MOUNT_DELAYS_MS = { Home: 0, Mountains: 1000, Map: 2000, Learn: 3000, Assistant: 4000 };

export function TabNavigator() {
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false, lazy: false }}
            screenLayout={({ route, children }) => (
                <DeferredTab delayMs={MOUNT_DELAYS_MS[route.name]}>{children}</DeferredTab>
            )}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tab.Screen name="Home" component={HomeScreen} />
            <Tab.Screen name="Mountains" component={MountainsScreen} />
            <Tab.Screen name="Map" component={MapScreen} />
            <Tab.Screen name="Learn" component={LearnScreen} />
            <Tab.Screen name="Assistant" component={AssistantScreen} />
        </Tab.Navigator>
    );
}
