import type { GearItem } from '@puncak/core';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { GearImage } from '../../components/ContentImage/GearImage';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { useOpenContent } from '../../hooks/useOpenContent';
import { styles } from './style';

export function GearCard({ item }: { item: GearItem }) {
    const openContent = useOpenContent();

    return (
        <Touchable onPress={() => openContent({ type: 'gear', id: item.id })} style={styles.card}>
            <Card isFlush style={styles.card}>
                <GearImage item={item} style={styles.image} />
                <View style={styles.info}>
                    <Text variant="label">{item.name}</Text>
                    <Text variant="caption" weight="regular" color="textSecondary">
                        {`${item.essential ? 'Essential' : 'Optional'} · ${item.weightRange}`}
                    </Text>
                </View>
            </Card>
        </Touchable>
    );
}
