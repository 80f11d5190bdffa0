import { View } from 'react-native';
import type { ColorName, TextVariant } from '../../theme';
import type { IconName } from '../Icon/Icon';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './style';

interface BulletListProps {
    items: string[];
    icon?: IconName;
    iconColor?: ColorName;
    variant?: TextVariant;
}

export function BulletList({
    items,
    icon = 'circle-medium',
    iconColor = 'fill',
    variant,
}: BulletListProps) {
    return (
        <View role="list" style={styles.list}>
            {items.map((item) => (
                <View key={item} role="listitem" style={styles.item}>
                    <View style={styles.bullet}>
                        <Icon name={icon} color={iconColor} />
                    </View>
                    <Text variant={variant} style={styles.text}>
                        {item}
                    </Text>
                </View>
            ))}
        </View>
    );
}
