import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const MAX_LARGE_TITLE_LENGTH = 16;

interface HeroTitleProps {
    title: string;
    badge: ReactNode;
    /** The line below the title. */
    children: ReactNode;
}

/** The title block of the card that overlaps a hero. */
export function HeroTitle({ title, badge, children }: HeroTitleProps) {
    const styles = useStyles();

    return (
        <View>
            <View style={styles.titleRow}>
                <Text
                    role="heading"
                    variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
                    style={styles.title}
                >
                    {title}
                </Text>
                {badge}
            </View>
            {children}
        </View>
    );
}
