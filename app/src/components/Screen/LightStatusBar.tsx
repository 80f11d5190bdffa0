import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Light status bar content for a dark image, while the screen is focused. */
export function LightStatusBar() {
    // Without a top inset, a banner lies under the status bar instead of the image.
    const isUnderStatusBar = useSafeAreaInsets().top > 0;

    return useIsFocused() && isUnderStatusBar ? <StatusBar style="light" /> : null;
}
