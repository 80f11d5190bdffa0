import { memo } from 'react';
import { Pressable, View } from 'react-native';
import type { IconName } from '../../components/Icon/Icon';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import type { TabParamList } from '../types';
import { useStyles } from './style';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
    Home: { active: 'home-variant', inactive: 'home-variant-outline' },
    Mountains: { active: 'image-filter-hdr', inactive: 'image-filter-hdr-outline' },
    Map: { active: 'map', inactive: 'map-outline' },
    Learn: { active: 'book-open-page-variant', inactive: 'book-open-page-variant-outline' },
    Assistant: { active: 'message-text', inactive: 'message-text-outline' },
};

interface TabButtonProps {
    routeKey: string;
    name: keyof TabParamList;
    isActive: boolean;
    onPress: (routeKey: string, name: string) => void;
}

export const TabButton = memo(function TabButton({
    routeKey,
    name,
    isActive,
    onPress,
}: TabButtonProps) {
    const styles = useStyles();
    const color = isActive ? 'mint' : 'onPrimary';

    return (
        <Pressable
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            onPress={() => onPress(routeKey, name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
        >
            <View style={[styles.pill, isActive && styles.activePill]}>
                <Icon
                    name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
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
});
