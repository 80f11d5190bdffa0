import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';
import type { IconName } from '../../components/Icon/Icon';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { spacing } from '../../theme';
import type { TabParamList } from '../types';
import { useStyles } from './style';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
    Home: { active: 'home-variant', inactive: 'home-variant-outline' },
    Mountains: { active: 'image-filter-hdr', inactive: 'image-filter-hdr-outline' },
    Map: { active: 'map', inactive: 'map-outline' },
    Learn: { active: 'book-open-page-variant', inactive: 'book-open-page-variant-outline' },
    Assistant: { active: 'message-text', inactive: 'message-text-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const styles = useStyles();
    const paddingBottom = Math.max(insets.bottom - spacing.xs, spacing.sm);

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom }]}>
            {state.routes.map(({ key, name }, index) => {
                const isActive = index === state.index;
                const icons = TAB_ICONS[name as keyof TabParamList];
                const color = isActive ? 'mint' : 'onPrimary';

                function handlePress() {
                    // Lists listen for this event to scroll to the top.
                    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                    navigation.navigate(name);
                }

                return (
                    <Pressable
                        key={key}
                        role="tab"
                        aria-label={name}
                        aria-selected={isActive}
                        onPress={handlePress}
                        style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
                    >
                        <View style={[styles.pill, isActive && styles.activePill]}>
                            <Icon
                                name={isActive ? icons.active : icons.inactive}
                                size={24}
                                color={color}
                            />
                        </View>
                        <Text
                            variant="caption"
                            weight={isActive ? 'bold' : 'medium'}
                            color={color}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.1}
                        >
                            {name}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}
