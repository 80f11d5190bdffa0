import { NavigationContainer, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary/ErrorBoundary';
import { Launcher } from './components/Launcher/Launcher';
import { SaveErrorBanner } from './components/SaveErrorBanner/SaveErrorBanner';
import { RootNavigator } from './navigation/RootNavigator';
import type { RouteMapComponent } from './providers/MapProvider';
import { MapProvider } from './providers/MapProvider';
import { ServicesProvider } from './providers/ServicesProvider';
import type { Services } from './services/services';
import { darkTheme, lightTheme } from './theme';

interface AppProps {
    services: Services;
    /** Null when the build has no Maps key; the app then draws routes itself. */
    mapComponent: RouteMapComponent | null;
}

export function App({ services, mapComponent }: AppProps) {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

    return (
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeProvider value={theme}>
                    <StatusBar style="auto" />
                    <ServicesProvider value={services}>
                        <MapProvider value={mapComponent}>
                            <Launcher>
                                <SaveErrorBanner>
                                    <ErrorBoundary>
                                        <NavigationContainer theme={theme}>
                                            <RootNavigator />
                                        </NavigationContainer>
                                    </ErrorBoundary>
                                </SaveErrorBanner>
                            </Launcher>
                        </MapProvider>
                    </ServicesProvider>
                </ThemeProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
