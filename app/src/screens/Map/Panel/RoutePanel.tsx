import type { Route, RoutePoint } from '@puncak/core';
import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ElevationProfile } from '../../../components/ElevationProfile/ElevationProfile';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { CheckpointList } from './CheckpointList';
import { LineLegend } from './LineLegend';
import { RouteSummary } from './RouteSummary';
import { useStyles } from './style';

const EXPAND_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
/** The share of the screen's height that expanding adds. */
const EXPANSION_RATIO = 0.22;
const MIN_SWIPE_DISTANCE = 12;

interface RoutePanelProps {
    route: Route;
    cursor: RoutePoint | null;
    onCursorChange: (distanceKm: number) => void;
    bottomInset: number;
    /** Reports the height at which the panel comes to rest, not each frame of its animation. */
    onHeightChange: (height: number) => void;
}

export const RoutePanel = memo(function RoutePanel(props: RoutePanelProps) {
    const { route, cursor, onCursorChange, bottomInset, onHeightChange } = props;
    const styles = useStyles();
    const { height: windowHeight } = useWindowDimensions();
    const scrollRef = useRef<ScrollView>(null);
    const [isExpanded, setIsExpanded] = useState(false);
    const [summarySize, handleSummaryLayout] = useLayoutSize();
    const [profileSize, handleProfileLayout] = useLayoutSize();
    const bodyHeight =
        (profileSize?.height ?? 0) + (isExpanded ? Math.round(windowHeight * EXPANSION_RATIO) : 0);
    const height = (summarySize?.height ?? 0) + bodyHeight + bottomInset;
    const bodyStyle = useAnimatedStyle(() => ({ height: withTiming(bodyHeight, EXPAND_TIMING) }));

    useEffect(() => onHeightChange(height), [height, onHeightChange]);
    useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [isExpanded, route.id]);

    const swipe = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
        .onEnd(({ translationY }) => setIsExpanded(translationY < 0));

    return (
        <View style={[styles.panel, { paddingBottom: bottomInset }]}>
            <GestureDetector gesture={swipe}>
                <View style={styles.summary} onLayout={handleSummaryLayout}>
                    <View style={styles.handle} />
                    <RouteSummary
                        route={route}
                        isExpanded={isExpanded}
                        onToggle={() => setIsExpanded(!isExpanded)}
                    />
                </View>
            </GestureDetector>
            <Animated.View style={bodyStyle}>
                <ScrollView ref={scrollRef} scrollEnabled={isExpanded}>
                    <View style={styles.profile} onLayout={handleProfileLayout}>
                        <ElevationProfile
                            route={route}
                            cursor={cursor}
                            onCursorChange={onCursorChange}
                        />
                        <LineLegend route={route} />
                    </View>
                    {isExpanded && (
                        <CheckpointList
                            route={route}
                            selectedKm={cursor?.distanceKm}
                            onSelect={onCursorChange}
                        />
                    )}
                </ScrollView>
            </Animated.View>
        </View>
    );
});
