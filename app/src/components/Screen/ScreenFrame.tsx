import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from './style';

/** Keeps its children below the status bar and above the keyboard. It does not scroll. */
export function ScreenFrame({ children }: { children: ReactNode }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
            {children}
        </KeyboardAvoidingView>
    );
}
