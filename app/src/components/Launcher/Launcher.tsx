import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { PersistenceProvider } from '../../providers/PersistenceProvider';
import { FailureScreen } from '../FailureScreen/FailureScreen';
import { iconFont } from '../Icon/Icon';
import { useRestoredStore } from './useRestoredStore';

const FONTS = { DMSans_400Regular, DMSans_500Medium, DMSans_700Bold, ...iconFont };

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function Launcher({ children }: { children: ReactNode }) {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const { launch, retry } = useRestoredStore();
    // After a font error the app still works, in the system font.
    const isLoading = launch.status === 'loading' || !(areFontsLoaded || fontError);

    useEffect(() => {
        if (!isLoading) {
            hideSplashScreen();
        }
    }, [isLoading]);

    if (isLoading) {
        return null;
    }
    if (launch.status === 'failed') {
        return (
            <FailureScreen
                title="Your trips could not be opened"
                message="Nothing has been changed or deleted. Try again, or restart your phone."
                onRetry={retry}
            />
        );
    }
    return (
        <StoreProvider store={launch.store}>
            <PersistenceProvider value={launch.persistence}>{children}</PersistenceProvider>
        </StoreProvider>
    );
}
