import type { Route } from '@puncak/core';
import { formatDistanceAndTime } from '@puncak/core';
import { View } from 'react-native';
import { Checkbox } from '../Checkbox/Checkbox';
import { Text } from '../Text/Text';
import { TouchableRow } from '../Touchable/TouchableRow';
import { useStyles } from './style';

interface RouteOptionProps {
    route: Route;
    isSelected: boolean;
    onPress: () => void;
}

export function RouteOption({ route, isSelected, onPress }: RouteOptionProps) {
    const styles = useStyles();

    return (
        <TouchableRow
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.route, isSelected && styles.selectedRoute]}
        >
            <Checkbox isRound isChecked={isSelected} />
            <View style={styles.routeText}>
                <Text variant="label" style={styles.routeName}>
                    {route.name}
                </Text>
                <Text variant="secondary" color={isSelected ? 'text' : 'textSecondary'}>
                    {formatDistanceAndTime(route)}
                </Text>
            </View>
        </TouchableRow>
    );
}
