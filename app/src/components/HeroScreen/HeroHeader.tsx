import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scrims } from '../../theme';
import { BackButton } from '../IconButton/BackButton';
import { LightStatusBar } from '../Screen/LightStatusBar';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export const HEADER_HEIGHT = 64;

export interface HeroHeaderProps {
    title: string;
    isCollapsed: boolean;
    /** Renders one 44-point control in the variant that suits the header's background. */
    renderAction?: (variant: 'primary' | 'surface') => ReactNode;
}

export function HeroHeader({ title, isCollapsed, renderAction }: HeroHeaderProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const variant = isCollapsed ? 'surface' : 'primary';
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isCollapsed ? 1 : 0, { duration: 160 }),
    }));

    return (
        <View style={[styles.header, { paddingTop: insets.top }]}>
            {!isCollapsed && <LightStatusBar />}
            {!isCollapsed && <LinearGradient colors={scrims.heroTop} style={styles.scrim} />}
            <Animated.View style={[styles.headerBackground, fadeStyle]} />
            <View style={[styles.headerRow, { height: HEADER_HEIGHT }]}>
                <BackButton variant={variant} />
                {isCollapsed && (
                    <Text
                        variant="label"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.4}
                        style={styles.headerTitle}
                    >
                        {title}
                    </Text>
                )}
                <View style={styles.headerAction}>{renderAction?.(variant)}</View>
            </View>
        </View>
    );
}
