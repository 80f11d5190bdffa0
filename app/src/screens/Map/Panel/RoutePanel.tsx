import type { Route, RoutePoint } from '@puncak/core';
import type { LayoutChangeEvent } from 'react-native';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ElevationProfile } from '../../../components/ElevationProfile/ElevationProfile';
import { CheckpointList } from './CheckpointList';
import { LineLegend } from './LineLegend';
import { RouteSummary } from './RouteSummary';
import { useStyles } from './style';

const EXPAND_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
const MIN_SWIPE_DISTANCE = 12;

interface RoutePanelProps {
    route: Route;
    cursor: RoutePoint | null;
    onCursorChange: (distanceKm: number) => void;
    isExpanded: boolean;
    onExpandedChange: (isExpanded: boolean) => void;
    listHeight: number;
    bottomInset: number;
    /** Reports the part of the panel that is always visible. */
    onSummaryLayout: (event: LayoutChangeEvent) => void;
}

export function RoutePanel(props: RoutePanelProps) {
    const { route, cursor, onCursorChange, isExpanded, onExpandedChange, listHeight } = props;
    const styles = useStyles();
    const listStyle = useAnimatedStyle(() => ({
        height: withTiming(isExpanded ? listHeight : 0, EXPAND_TIMING),
    }));
    const swipe = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
        .onEnd(({ translationY }) => onExpandedChange(translationY < 0));

    return (
        <View style={[styles.panel, { paddingBottom: props.bottomInset }]}>
            <View style={styles.summary} onLayout={props.onSummaryLayout}>
                <GestureDetector gesture={swipe}>
                    <View collapsable={false}>
                        <View style={styles.handle} />
                        <RouteSummary
                            route={route}
                            isExpanded={isExpanded}
                            onToggle={() => onExpandedChange(!isExpanded)}
                        />
                    </View>
                </GestureDetector>
                <ElevationProfile route={route} cursor={cursor} onCursorChange={onCursorChange} />
                <LineLegend route={route} />
            </View>
            <Animated.View style={[styles.list, listStyle]}>
                {isExpanded && (
                    <CheckpointList
                        key={route.id}
                        route={route}
                        selectedKm={cursor?.distanceKm}
                        onSelect={onCursorChange}
                    />
                )}
            </Animated.View>
        </View>
    );
}
