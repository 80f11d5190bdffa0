import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard } from '../Card/ListCard';
import { ArticleSection } from './ArticleSection';
import { useStyles } from './style';

/** Rows that link to other content, outlined because an article has the colour of a card. */
export function RelatedSection({ heading, children }: { heading: string; children: ReactNode }) {
    const styles = useStyles();

    return (
        <ArticleSection heading={heading}>
            <View style={styles.outline}>
                <ListCard>{children}</ListCard>
            </View>
        </ArticleSection>
    );
}
