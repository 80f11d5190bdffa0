import type { Mountain, Route, RouteGroup } from '@puncak/core';
import { clamp, estimateHikingMinutes, formatDuration, formatKilometers } from '@puncak/core';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { ContentImage } from '../../../components/ContentImage/ContentImage';
import { Icon } from '../../../components/Icon/Icon';
import { TouchableRow } from '../../../components/Touchable/TouchableRow';
import { TOUCH_TARGET } from '../../../theme';
import { OverlayText } from '../OverlayText';
import { MAX_OVERLAY_FONT_SCALE } from '../style';
import { useStyles } from './style';

const VISIBLE_ROW_COUNT = 9;
/** Rows shown above the selected route, so that its mountain's heading is usually in view. */
const LEADING_ROW_COUNT = 4;

function MountainHeading({ mountain, height }: { mountain: Mountain; height: number }) {
    const styles = useStyles();

    return (
        <View style={[styles.row, { height }]}>
            <ContentImage imageUrl={mountain.imageUrl} style={styles.rowImage} />
            <OverlayText role="heading" variant="overline" color="textSecondary">
                {mountain.name}
            </OverlayText>
        </View>
    );
}

interface RouteRowProps {
    route: Route;
    height: number;
    isSelected: boolean;
    onPress: () => void;
}

function RouteRow({ route, height, isSelected, onPress }: RouteRowProps) {
    const styles = useStyles();
    const duration = formatDuration(estimateHikingMinutes(route));

    return (
        <TouchableRow
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.row, { height }, isSelected && styles.selectedRow]}
        >
            <View style={styles.check}>
                {isSelected && <Icon name="check-bold" size={18} color="success" />}
            </View>
            <OverlayText
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'success' : 'text'}
                numberOfLines={2}
                style={styles.routeName}
            >
                {route.name}
            </OverlayText>
            <OverlayText variant="secondary" color={isSelected ? 'success' : 'textSecondary'}>
                {`${formatKilometers(route.distanceKm)} · ${duration}`}
            </OverlayText>
        </TouchableRow>
    );
}

interface RouteListProps {
    groups: RouteGroup[];
    selectedRouteId: string;
    startsAtSelection: boolean;
    onSelect: (routeId: string) => void;
}

export function RouteList({
    groups,
    selectedRouteId,
    startsAtSelection,
    onSelect,
}: RouteListProps) {
    const { fontScale } = useWindowDimensions();
    const rowHeight = Math.round(TOUCH_TARGET * clamp(fontScale, 1, MAX_OVERLAY_FONT_SCALE));
    const items = groups.flatMap(({ mountain, routes }) => [mountain, ...routes]);
    const selectedIndex = items.findIndex(({ id }) => id === selectedRouteId);
    const lastStartIndex = Math.max(0, items.length - VISIBLE_ROW_COUNT);

    return (
        <FlatList
            data={items}
            getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
            initialScrollIndex={
                startsAtSelection ? clamp(selectedIndex - LEADING_ROW_COUNT, 0, lastStartIndex) : 0
            }
            initialNumToRender={VISIBLE_ROW_COUNT + 1}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            // Half a row shows that the list scrolls.
            style={{ maxHeight: (VISIBLE_ROW_COUNT + 0.5) * rowHeight }}
            renderItem={({ item }) =>
                'mountainId' in item ? (
                    <RouteRow
                        route={item}
                        height={rowHeight}
                        isSelected={item.id === selectedRouteId}
                        onPress={() => onSelect(item.id)}
                    />
                ) : (
                    <MountainHeading mountain={item} height={rowHeight} />
                )
            }
        />
    );
}
