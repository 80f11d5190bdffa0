import type { ContentLink } from '@puncak/core';
import { findGearItem, findMountain, findTopic } from '@puncak/core';
import { View } from 'react-native';
import { ContentImage } from '../../../components/ContentImage/ContentImage';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { useStyles } from './style';

function findLinkTarget({ type, id }: ContentLink): { name: string; imageUrl: string } | undefined {
    switch (type) {
        case 'mountain':
            return findMountain(id);
        case 'gear':
            return findGearItem(id);
        case 'topic': {
            const topic = findTopic(id);
            return topic && { name: topic.title, imageUrl: topic.imageUrl };
        }
    }
}

export function LinkChips({ links }: { links: ContentLink[] }) {
    const styles = useStyles();
    const openContent = useOpenContent();
    if (links.length === 0) {
        return null;
    }

    return (
        <View style={styles.links}>
            {links.map((link) => {
                const target = findLinkTarget(link);
                return (
                    target && (
                        <Touchable
                            key={`${link.type}/${link.id}`}
                            onPress={() => openContent(link)}
                            style={styles.link}
                        >
                            <ContentImage imageUrl={target.imageUrl} style={styles.linkImage} />
                            <Text
                                variant="secondary"
                                weight="bold"
                                color="success"
                                style={styles.shrinking}
                            >
                                {target.name}
                            </Text>
                        </Touchable>
                    )
                );
            })}
        </View>
    );
}
