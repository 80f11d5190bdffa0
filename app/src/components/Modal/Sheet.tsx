import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { Modal } from './Modal';
import { useStyles } from './style';

interface SheetProps {
    title: string;
    subtitle?: string;
    isVisible: boolean;
    onClose: () => void;
    /** Stays below the scrolling content, above the keyboard. */
    footer?: ReactNode;
    children: ReactNode;
}

export function Sheet({ title, subtitle, isVisible, onClose, footer, children }: SheetProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <Modal label={title} position="bottom" isVisible={isVisible} onClose={onClose}>
            <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
                <View style={styles.sheetHeader}>
                    <View style={styles.sheetTitle}>
                        <Text role="heading" variant="heading">
                            {title}
                        </Text>
                        {subtitle !== undefined && (
                            <Text variant="secondary" color="textSecondary">
                                {subtitle}
                            </Text>
                        )}
                    </View>
                    <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
                </View>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.sheetContent}
                >
                    {children}
                </ScrollView>
                {footer && <View style={styles.sheetFooter}>{footer}</View>}
            </View>
        </Modal>
    );
}
