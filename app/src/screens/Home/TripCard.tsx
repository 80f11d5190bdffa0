import type { Trip } from '@puncak/core';
import { getReadiness } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRef } from 'react';
import { View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { describeReadiness } from '../../components/Readiness/ReadinessBadges';
import { Text } from '../../components/Text/Text';
import { TouchableRow } from '../../components/Touchable/TouchableRow';
import { DELETE_ACTION_WIDTH, useStyles } from './style';

// The library's types predate React 18, which stopped adding `children` to every component.
declare module 'react-native-swipe-list-view' {
    // eslint-disable-next-line @typescript-eslint/no-unused-vars -- must match the original
    interface IPropsSwipeRow<T> {
        children: ReactNode;
    }
}

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete trip' }];

export interface TripCardProps {
    trip: Trip;
    onDelete: (trip: Trip) => void;
    /** Controls below the pressable area. */
    footer?: ReactNode;
    children: ReactNode;
}

/** Opens the trip on a press, and calls `onDelete` on a swipe or its accessibility action. */
export function TripCard({ trip, onDelete, footer, children }: TripCardProps) {
    const styles = useStyles();
    const navigation = useNavigation();
    const rowRef = useRef<SwipeRow<unknown>>(null);
    const isSwipingRef = useRef(false);

    function handlePress() {
        // The end of a drag can also be reported as a press.
        if (!isSwipingRef.current) {
            navigation.navigate('TripDetail', { tripId: trip.id });
        }
    }

    function handleSwipeOpen() {
        rowRef.current?.closeRow();
        onDelete(trip);
    }

    return (
        <SwipeRow
            ref={rowRef}
            disableRightSwipe
            recalculateHiddenLayout
            closeOnRowPress={false}
            rightOpenValue={-DELETE_ACTION_WIDTH}
            directionalDistanceChangeThreshold={10}
            swipeGestureBegan={() => (isSwipingRef.current = true)}
            swipeGestureEnded={() => setTimeout(() => (isSwipingRef.current = false))}
            onRowDidOpen={handleSwipeOpen}
        >
            <View aria-hidden style={styles.deleteBackground}>
                <View style={styles.deleteAction}>
                    <Icon name="trash-can-outline" size={24} color="onCall" />
                    <Text variant="caption" color="onCall">
                        Delete
                    </Text>
                </View>
            </View>
            <Card isFlush style={styles.imageCard}>
                <TouchableRow
                    accessibilityHint={describeReadiness(getReadiness(trip))}
                    accessibilityActions={DELETE_ACTIONS}
                    onAccessibilityAction={() => onDelete(trip)}
                    onPress={handlePress}
                >
                    {children}
                </TouchableRow>
                {footer}
            </Card>
        </SwipeRow>
    );
}
