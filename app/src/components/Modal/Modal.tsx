import type { ReactNode } from 'react';
import { useState } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import NativeModal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useColors } from '../../theme';
import { useStyles } from './style';

interface ModalProps {
    /** The accessible name. */
    label: string;
    position: 'center' | 'bottom';
    isVisible: boolean;
    /** Called for the backdrop and for the Android back button. */
    onClose: () => void;
    children: ReactNode;
}

export function Modal({ label, position, isVisible, onClose, children }: ModalProps) {
    const styles = useStyles();
    const colors = useColors();
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const isSliding = !useReducedMotion() && position === 'bottom';

    // Most modals are never opened, and a mounted one registers listeners even while hidden.
    const [hasOpened, setHasOpened] = useState(isVisible);
    if (isVisible && !hasOpened) {
        setHasOpened(true);
    }
    if (!hasOpened) {
        return null;
    }

    return (
        <NativeModal
            aria-label={label}
            isVisible={isVisible}
            onBackButtonPress={onClose}
            animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
            animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
            animationInTiming={isSliding ? 320 : 160}
            animationOutTiming={160}
            backdropColor={colors.backdrop}
            backdropOpacity={0.6}
            // Any other value makes the backdrop flash as the modal closes.
            backdropTransitionOutTiming={1}
            deviceHeight={height}
            deviceWidth={width}
            statusBarTranslucent
            useNativeDriverForBackdrop
            style={styles.modal}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles[position], { paddingTop: insets.top + spacing.md }]}
            >
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={onClose}
                    style={StyleSheet.absoluteFill}
                />
                {children}
            </KeyboardAvoidingView>
        </NativeModal>
    );
}
