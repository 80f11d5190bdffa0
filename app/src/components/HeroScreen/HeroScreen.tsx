import type { ReactNode } from 'react';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
    useAnimatedReaction,
    useAnimatedScrollHandler,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { BAR_OVERLAP, spacing } from '../../theme';
import { ContentImage } from '../ContentImage/ContentImage';
import { Footer } from '../Screen/Footer';
import { HEADER_HEIGHT, HeroHeader } from './HeroHeader';
import type { HeroHeaderProps } from './HeroHeader';
import { HERO_OVERLAP, useStyles } from './style';

interface HeroScreenProps extends Pick<HeroHeaderProps, 'title' | 'renderAction'> {
    imageUrl: string;
    /** The hero's share of the window height. */
    heightRatio?: number;
    contentStyle?: StyleProp<ViewStyle>;
    footer?: ReactNode;
    children: ReactNode;
}

/** A full-bleed image that the content overlaps, under a header that fades in on scroll. */
export function HeroScreen({
    title,
    renderAction,
    imageUrl,
    heightRatio = 0.42,
    contentStyle,
    footer,
    children,
}: HeroScreenProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const heroHeight = Math.round(useWindowDimensions().height * heightRatio);
    const collapseOffset = heroHeight - HERO_OVERLAP - HEADER_HEIGHT - insets.top;
    const paddingBottom = Math.max(insets.bottom, BAR_OVERLAP) + spacing.lg;

    const [isCollapsed, setIsCollapsed] = useState(false);
    const scrollOffset = useSharedValue(0);
    const handleScroll = useAnimatedScrollHandler((event) =>
        scrollOffset.set(event.contentOffset.y),
    );
    useAnimatedReaction(
        () => scrollOffset.get() > collapseOffset,
        (isPastHero, wasPastHero) => {
            if (isPastHero !== wasPastHero) {
                scheduleOnRN(setIsCollapsed, isPastHero);
            }
        },
    );
    const parallaxFactor = useReducedMotion() ? 0 : 0.5;
    const parallaxStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: Math.max(0, scrollOffset.get()) * parallaxFactor }],
    }));

    return (
        <View style={styles.screen}>
            <HeroHeader title={title} isCollapsed={isCollapsed} renderAction={renderAction} />
            <Animated.ScrollView
                onScroll={handleScroll}
                scrollEventThrottle={16}
                keyboardShouldPersistTaps="handled"
            >
                <View style={[styles.hero, { height: heroHeight }]}>
                    <Animated.View style={parallaxStyle}>
                        <ContentImage imageUrl={imageUrl} style={{ height: heroHeight }} />
                    </Animated.View>
                </View>
                <View style={[styles.content, { paddingBottom }, contentStyle]}>{children}</View>
            </Animated.ScrollView>
            {footer && <Footer>{footer}</Footer>}
        </View>
    );
}
