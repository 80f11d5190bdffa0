import type { ContentLink } from '@puncak/core';
import { View } from 'react-native';
import { LinkChip } from './LinkChip';
import { useStyles } from './style';

export function LinkChips({ links }: { links: ContentLink[] }) {
    const styles = useStyles();
    if (links.length === 0) {
        return null;
    }

    return (
        <View style={styles.links}>
            {links.map((link) => (
                <LinkChip key={`${link.type}/${link.id}`} link={link} />
            ))}
        </View>
    );
}
