import type { TopicSection } from '@puncak/core';
import { ArticleSection } from '../../components/ArticleSection/ArticleSection';
import { BulletList } from '../../components/BulletList/BulletList';
import { Notice } from '../../components/Notice/Notice';
import { Text } from '../../components/Text/Text';
import { NumberedList } from './NumberedList';

export function Section({ section }: { section: TopicSection }) {
    const { heading, body, list, callout } = section;

    return (
        <ArticleSection heading={heading}>
            {body.split('\n\n').map((paragraph) => (
                <Text key={paragraph} variant="article" color="textSecondary">
                    {paragraph}
                </Text>
            ))}
            {list &&
                (list.isOrdered ? (
                    <NumberedList items={list.items} />
                ) : (
                    <BulletList items={list.items} icon="circle-medium" variant="article" />
                ))}
            {callout && (
                <Notice
                    icon="alert-octagon"
                    tone="danger"
                    title={callout.title}
                    message={callout.text}
                />
            )}
        </ArticleSection>
    );
}
