import type { Mountain } from '@puncak/core';
import { formatCount, formatMeters } from '@puncak/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { ContentImage } from '../../components/ContentImage/ContentImage';
import { DIFFICULTY_LABELS, DifficultyDots } from '../../components/DifficultyDots/DifficultyDots';
import { IconLabel } from '../../components/IconLabel/IconLabel';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useAppSelector } from '../../store/hooks';
import { selectMountainRoutes } from '../../store/routes.selectors';
import { styles } from './style';

export const MountainCard = memo(function MountainCard({ mountain }: { mountain: Mountain }) {
    const openContent = useOpenContent();
    const routeCount = useAppSelector((state) => selectMountainRoutes(state, mountain.id).length);

    return (
        <Touchable onPress={() => openContent({ type: 'mountain', id: mountain.id })}>
            <Card isFlush style={styles.card}>
                <ContentImage imageUrl={mountain.imageUrl} style={styles.image} />
                <View style={styles.info}>
                    <View style={styles.infoRow}>
                        <Text variant="heading">{mountain.name}</Text>
                        <Text variant="section">{formatMeters(mountain.elevationM)}</Text>
                    </View>
                    <View style={styles.infoRow}>
                        <IconLabel
                            icon="map-marker-outline"
                            label={`${mountain.province} · ${formatCount(routeCount, 'trail')}`}
                        />
                        <View style={styles.difficulty}>
                            <Text variant="secondary" color="textSecondary">
                                {DIFFICULTY_LABELS[mountain.difficulty]}
                            </Text>
                            <DifficultyDots difficulty={mountain.difficulty} />
                        </View>
                    </View>
                </View>
            </Card>
        </Touchable>
    );
});
