import { getTopic, topics } from '@puncak/core';
import { memo } from 'react';
import { ListCard } from '../../components/Card/ListCard';
import { TopicRow } from '../../components/GuideRow/TopicRow';
import { Notice } from '../../components/Notice/Notice';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { FeaturedTopic } from './FeaturedTopic';
import { GearBanner } from './GearBanner';

const FEATURED_TOPIC_ID = 'altitude-sickness';

export const Library = memo(function Library() {
    const otherTopics = topics.filter(({ id }) => id !== FEATURED_TOPIC_ID);

    return (
        <>
            <FeaturedTopic topic={getTopic(FEATURED_TOPIC_ID)} />
            <GearBanner />
            <SectionHeader title="Topics" />
            <ListCard>
                {otherTopics.map((topic) => (
                    <TopicRow key={topic.id} topic={topic} />
                ))}
            </ListCard>
            <Notice
                icon="information-outline"
                message="No clinician has reviewed these articles. They are general guidance, and do not replace a doctor or a first-aid course."
            />
        </>
    );
});
