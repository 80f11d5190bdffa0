import { estimateReadingMinutes, getGearItem, getTopic } from '@puncak/core';
import { View } from 'react-native';
import { RelatedSection } from '../../components/ArticleSection/RelatedSection';
import { Badge } from '../../components/Badge/Badge';
import { GearItemRow } from '../../components/GuideRow/GearItemRow';
import { TopicRow } from '../../components/GuideRow/TopicRow';
import { HeroScreen } from '../../components/HeroScreen/HeroScreen';
import { SosButton } from '../../components/IconButton/SosButton';
import { Text } from '../../components/Text/Text';
import type { StackScreenProps } from '../../navigation/types';
import { Section } from './Section';
import { useStyles } from './style';

export function TopicScreen({ route }: StackScreenProps<'Topic'>) {
    const styles = useStyles();
    const topic = getTopic(route.params.topicId);

    return (
        <HeroScreen
            title={topic.title}
            imageUrl={topic.imageUrl}
            heightRatio={0.39}
            contentStyle={styles.article}
            renderAction={(variant) => <SosButton variant={variant} />}
        >
            <View style={styles.badges}>
                <Badge label={topic.category} tone="action" />
                <Badge label={`${estimateReadingMinutes(topic)} min read`} icon="clock-outline" />
            </View>
            <Text role="heading" variant="title">
                {topic.title}
            </Text>
            <Text variant="article" color="textSecondary">
                {topic.introduction}
            </Text>
            {topic.sections.map((section) => (
                <Section key={section.heading} section={section} />
            ))}
            <RelatedSection heading="Gear for this topic">
                {topic.relatedGearIds.map((itemId) => (
                    <GearItemRow key={itemId} item={getGearItem(itemId)} />
                ))}
            </RelatedSection>
            <RelatedSection heading="Read next">
                {topic.relatedTopicIds.map((topicId) => (
                    <TopicRow key={topicId} topic={getTopic(topicId)} />
                ))}
            </RelatedSection>
        </HeroScreen>
    );
}
