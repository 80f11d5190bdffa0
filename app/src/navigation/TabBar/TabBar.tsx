import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback } from 'react';
import { View } from 'react-native';
import { spacing } from '../../theme';
import type { TabParamList } from '../types';
import { useStyles } from './style';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const styles = useStyles();
    const paddingBottom = Math.max(insets.bottom - spacing.xs, spacing.sm);

    const handlePress = useCallback(
        (routeKey: string, name: string) => {
            // Lists listen for this event to scroll to the top.
            navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
            navigation.navigate(name);
        },
        [navigation],
    );

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom }]}>
            {state.routes.map(({ key, name }, index) => (
                <TabButton
                    key={key}
                    routeKey={key}
                    name={name as keyof TabParamList}
                    isActive={index === state.index}
                    onPress={handlePress}
                />
            ))}
        </View>
    );
}
