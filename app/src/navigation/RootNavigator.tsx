import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { EmergencyScreen } from '../screens/Emergency/EmergencyScreen';
import { GearCatalogueScreen } from '../screens/GearCatalogue/GearCatalogueScreen';
import { GearCheckScreen } from '../screens/GearCheck/GearCheckScreen';
import { GearDetailScreen } from '../screens/GearDetail/GearDetailScreen';
import { HealthCheckScreen } from '../screens/HealthCheck/HealthCheckScreen';
import { HealthResultScreen } from '../screens/HealthResult/HealthResultScreen';
import { ImportRouteScreen } from '../screens/ImportRoute/ImportRouteScreen';
import { ItineraryScreen } from '../screens/Itinerary/ItineraryScreen';
import { RouteMapScreen } from '../screens/Map/RouteMapScreen';
import { MountainDetailScreen } from '../screens/MountainDetail/MountainDetailScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TopicScreen } from '../screens/Topic/TopicScreen';
import { TripDetailScreen } from '../screens/TripDetail/TripDetailScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
    const animation = useReducedMotion() ? 'fade' : 'default';

    return (
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="MountainDetail" component={MountainDetailScreen} />
            <Stack.Screen name="ImportRoute" component={ImportRouteScreen} />
            <Stack.Screen name="RouteMap" component={RouteMapScreen} />
            <Stack.Screen name="TripDetail" component={TripDetailScreen} />
            <Stack.Screen name="GearCheck" component={GearCheckScreen} />
            <Stack.Screen name="HealthCheck" component={HealthCheckScreen} />
            <Stack.Screen name="HealthResult" component={HealthResultScreen} />
            <Stack.Screen name="Itinerary" component={ItineraryScreen} />
            <Stack.Screen name="Topic" component={TopicScreen} />
            <Stack.Screen name="GearCatalogue" component={GearCatalogueScreen} />
            <Stack.Screen name="GearDetail" component={GearDetailScreen} />
            <Stack.Screen name="Emergency" component={EmergencyScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
    );
}
