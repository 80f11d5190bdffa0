import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
    Home: undefined;
    Mountains: { isPicking: boolean } | undefined;
    Map: undefined;
    Learn: undefined;
    Assistant: undefined;
};

export type RootStackParamList = {
    Tabs: NavigatorScreenParams<TabParamList>;
    MountainDetail: { mountainId: string };
    ImportRoute: { mountainId: string };
    RouteMap: { routeId: string };
    TripDetail: { tripId: string };
    GearCheck: { tripId: string };
    HealthCheck: { tripId: string };
    HealthResult: { tripId: string };
    Itinerary: { tripId: string };
    Topic: { topicId: string };
    GearCatalogue: undefined;
    GearDetail: { itemId: string };
    Emergency: { tripId?: string; routeId?: string } | undefined;
    Settings: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
    RootStackParamList,
    Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
>;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootStackParamList {}
    }
}
