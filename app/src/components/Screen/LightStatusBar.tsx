import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Light status bar content for a dark image, while the screen is focused. */
export function LightStatusBar() {
    return useIsFocused() ? <StatusBar style="light" /> : null;
}
