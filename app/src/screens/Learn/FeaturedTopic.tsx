import type { Topic } from '@puncak/core';
import { View } from 'react-native';
import { Badge } from '../../components/Badge/Badge';
import { Card } from '../../components/Card/Card';
import { ContentImage } from '../../components/ContentImage/ContentImage';
import { formatTopicSubtitle } from '../../components/GuideRow/TopicRow';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { useOpenContent } from '../../hooks/useOpenContent';
import { styles } from './style';

export function FeaturedTopic({ topic }: { topic: Topic }) {
    const openContent = useOpenContent();

    return (
        <Touchable onPress={() => openContent({ type: 'topic', id: topic.id })}>
            <Card isFlush style={styles.featuredCard}>
                <ContentImage imageUrl={topic.imageUrl} style={styles.featuredImage} />
                <View style={styles.featuredInfo}>
                    <View style={styles.wrappingRow}>
                        <View style={styles.featuredText}>
                            <Text variant="section">{topic.title}</Text>
                            <Text variant="secondary" color="textSecondary">
                                {formatTopicSubtitle(topic)}
                            </Text>
                        </View>
                        <Badge label="Start here" tone="success" />
                    </View>
                    <Icon name="chevron-right" size={22} color="textSecondary" />
                </View>
            </Card>
        </Touchable>
    );
}
