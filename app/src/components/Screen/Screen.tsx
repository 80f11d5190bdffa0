import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_OVERLAP, spacing } from '../../theme';
import { Footer } from './Footer';
import { ScreenFrame } from './ScreenFrame';
import { useStyles } from './style';

interface ScreenProps {
    /** Stays above the scrolling content. */
    header?: ReactNode;
    /** Stays below the scrolling content, above the keyboard. */
    footer?: ReactNode;
    /** Drawn behind the header and the content. */
    backdrop?: ReactNode;
    scrollRef?: Ref<ScrollView>;
    children: ReactNode;
}

export function Screen({ header, footer, backdrop, scrollRef, children }: ScreenProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const paddingBottom = Math.max(insets.bottom, BAR_OVERLAP) + spacing.lg;

    return (
        <ScreenFrame>
            {backdrop}
            {header}
            <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom }]}
            >
                {children}
            </ScrollView>
            {footer && <Footer>{footer}</Footer>}
        </ScreenFrame>
    );
}
