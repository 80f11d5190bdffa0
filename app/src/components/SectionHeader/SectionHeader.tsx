import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { styles } from './style';

interface SectionHeaderProps {
    title: string;
    variant?: 'section' | 'overline';
    /** A caption or a text button. */
    trailing?: ReactNode;
}

export function SectionHeader({ title, variant = 'section', trailing }: SectionHeaderProps) {
    return (
        <View style={styles.header}>
            <Text
                role="heading"
                variant={variant}
                color={variant === 'overline' ? 'textSecondary' : 'text'}
                style={styles.title}
            >
                {title}
            </Text>
            {trailing}
        </View>
    );
}
