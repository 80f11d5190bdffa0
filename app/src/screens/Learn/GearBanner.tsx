import { gearItems, getGearItem } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { ContentImage } from '../../components/ContentImage/ContentImage';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { lightColors } from '../../theme';
import { styles } from './style';

// The same in both themes, because the dark theme's action colour is too light for white text.
const GRADIENT_COLORS = [lightColors.primary, lightColors.action] as const;

const ILLUSTRATIONS = [
    { itemId: 'hiking-boots', size: 68 },
    { itemId: 'backpack', size: 92 },
    { itemId: 'rain-jacket', size: 74 },
];

export function GearBanner() {
    const navigation = useNavigation();

    return (
        <Touchable onPress={() => navigation.navigate('GearCatalogue')}>
            <LinearGradient
                colors={GRADIENT_COLORS}
                start={{ x: 0.2, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={styles.banner}
            >
                <View style={styles.wrappingRow}>
                    <View style={styles.bannerText}>
                        <Text variant="section" color="onPrimary">
                            Gear
                        </Text>
                        <Text variant="secondary" color="onPrimary">
                            {`Choose and care\nfor ${gearItems.length} items`}
                        </Text>
                    </View>
                    <View style={styles.illustrations}>
                        {ILLUSTRATIONS.map(({ itemId, size }) => (
                            <ContentImage
                                key={itemId}
                                imageUrl={getGearItem(itemId).imageUrl}
                                style={[styles.illustration, { width: size, height: size }]}
                            />
                        ))}
                    </View>
                </View>
                <Icon name="chevron-right" size={22} color="onPrimary" />
            </LinearGradient>
        </Touchable>
    );
}
