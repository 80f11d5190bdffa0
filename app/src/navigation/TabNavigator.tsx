import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AssistantScreen } from '../screens/Assistant/AssistantScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { MountainsScreen } from '../screens/Mountains/MountainsScreen';
import { TabBar } from './TabBar/TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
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
