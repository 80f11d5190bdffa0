import type { ContentLink } from '@puncak/core';
import { findGearItem, findMountain, findTopic } from '@puncak/core';
import { ContentImage } from '../../../components/ContentImage/ContentImage';
import { IconTile } from '../../../components/IconTile/IconTile';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { LINK_IMAGE_SIZE, useStyles } from './style';

function findLinkTarget({ type, id }: ContentLink) {
    return { mountain: findMountain, gear: findGearItem, topic: findTopic }[type](id);
}

export function LinkChip({ link }: { link: ContentLink }) {
    const styles = useStyles();
    const openContent = useOpenContent();
    const target = findLinkTarget(link);
    if (!target) {
        return null;
    }
    const isTopic = 'sections' in target;
    const label = isTopic ? target.title : target.name;

    return (
        <Touchable aria-label={label} onPress={() => openContent(link)} style={styles.link}>
            {isTopic ? (
                <IconTile
                    icon="book-open-page-variant"
                    tone="action"
                    size={LINK_IMAGE_SIZE}
                    isRound
                />
            ) : (
                <ContentImage imageUrl={target.imageUrl} style={styles.linkImage} />
            )}
            <Text variant="secondary" weight="bold" color="success" style={styles.shrinking}>
                {label}
            </Text>
        </Touchable>
    );
}
