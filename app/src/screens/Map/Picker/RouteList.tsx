import type { Route, RouteGroup } from '@puncak/core';
import { formatDistanceAndTime } from '@puncak/core';
import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { ScrollView, View } from 'react-native';
import { ContentImage } from '../../../components/ContentImage/ContentImage';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { TouchableRow } from '../../../components/Touchable/TouchableRow';
import { useStyles } from './style';

interface RouteRowProps {
    route: Route;
    isSelected: boolean;
    onPress: () => void;
}

function RouteRow({ route, isSelected, onPress }: RouteRowProps) {
    const styles = useStyles();

    return (
        <TouchableRow
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.row, isSelected && styles.selectedRow]}
        >
            <View style={styles.check}>
                {isSelected && <Icon name="check-bold" size={18} color="success" />}
            </View>
            <View style={styles.rowText}>
                <Text
                    weight={isSelected ? 'bold' : 'medium'}
                    color={isSelected ? 'success' : 'text'}
                    style={styles.routeName}
                >
                    {route.name}
                </Text>
                <Text variant="secondary" color={isSelected ? 'success' : 'textSecondary'}>
                    {formatDistanceAndTime(route)}
                </Text>
            </View>
        </TouchableRow>
    );
}

interface RouteListProps {
    groups: RouteGroup[];
    selectedRouteId: string;
    /** The group that the list is scrolled to when it appears. */
    initialMountainId: string | null;
    onSelect: (routeId: string) => void;
}

export function RouteList({
    groups,
    selectedRouteId,
    initialMountainId,
    onSelect,
}: RouteListProps) {
    const styles = useStyles();
    const scrollRef = useRef<ScrollView>(null);

    function scrollToGroup({ nativeEvent }: LayoutChangeEvent) {
        scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    }

    return (
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={styles.list}>
            {groups.map(({ mountain, routes }) => (
                <View
                    key={mountain.id}
                    role="radiogroup"
                    aria-label={mountain.name}
                    onLayout={mountain.id === initialMountainId ? scrollToGroup : undefined}
                >
                    <View style={styles.row}>
                        <ContentImage imageUrl={mountain.imageUrl} style={styles.rowImage} />
                        <Text variant="overline" color="textSecondary">
                            {mountain.name}
                        </Text>
                    </View>
                    {routes.map((route) => (
                        <RouteRow
                            key={route.id}
                            route={route}
                            isSelected={route.id === selectedRouteId}
                            onPress={() => onSelect(route.id)}
                        />
                    ))}
                </View>
            ))}
        </ScrollView>
    );
}
