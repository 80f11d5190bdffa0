import { getGearItem, getTopicsRelatedToGear } from '@puncak/core';
import { View } from 'react-native';
import { ArticleSection } from '../../components/ArticleSection/ArticleSection';
import { RelatedSection } from '../../components/ArticleSection/RelatedSection';
import { Badge } from '../../components/Badge/Badge';
import { BulletList } from '../../components/BulletList/BulletList';
import { TopicRow } from '../../components/GuideRow/TopicRow';
import { HeroTitle } from '../../components/HeroScreen/HeroTitle';
import { StatRow } from '../../components/StatRow/StatRow';
import { Text } from '../../components/Text/Text';
import type { StackScreenProps } from '../../navigation/types';
import { GearHeroLayout } from './GearHeroLayout';
import { useStyles } from './style';

export function GearDetailScreen({ route }: StackScreenProps<'GearDetail'>) {
    const styles = useStyles();
    const item = getGearItem(route.params.itemId);
    const badge = item.essential ? (
        <Badge label="Essential" tone="action" />
    ) : (
        <Badge label="Optional" />
    );

    return (
        <GearHeroLayout item={item}>
            <HeroTitle title={item.name} badge={badge}>
                <Text color="textSecondary" style={styles.purpose}>
                    {item.purpose}
                </Text>
            </HeroTitle>
            <View style={styles.stats}>
                <StatRow
                    stats={[
                        { label: 'Weight range', value: item.weightRange },
                        { label: 'Category', value: item.category },
                    ]}
                />
            </View>
            <ArticleSection heading="How to choose">
                <BulletList items={item.howToChoose.split('\n')} icon="check-circle" />
            </ArticleSection>
            <ArticleSection heading="Care tips">
                <Text color="textSecondary">{item.care}</Text>
            </ArticleSection>
            <RelatedSection heading="Learn more">
                {getTopicsRelatedToGear(item.id).map((topic) => (
                    <TopicRow key={topic.id} topic={topic} />
                ))}
            </RelatedSection>
        </GearHeroLayout>
    );
}
