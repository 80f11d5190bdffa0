import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function ArticleSection({ heading, children }: { heading: string; children: ReactNode }) {
    return (
        <View style={useStyles().section}>
            <Text role="heading" variant="section">
                {heading}
            </Text>
            {children}
        </View>
    );
}
