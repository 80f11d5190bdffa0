import type { EmergencyKind } from '@puncak/core';
import { FIRST_STEPS } from '@puncak/core';
import { useState } from 'react';
import { View } from 'react-native';
import { BulletList } from '../../components/BulletList/BulletList';
import { Button } from '../../components/Button/Button';
import type { IconName } from '../../components/Icon/Icon';
import { Icon } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { TouchableRow } from '../../components/Touchable/TouchableRow';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useStyles } from './style';

export function FirstStepsRow({ kind, icon }: { kind: EmergencyKind; icon: IconName }) {
    const styles = useStyles();
    const openContent = useOpenContent();
    const [isExpanded, setIsExpanded] = useState(false);
    const { title, signs, steps, topicId } = FIRST_STEPS[kind];

    return (
        <>
            <TouchableRow aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
                <ListRow
                    title={title}
                    subtitle={signs}
                    leading={<IconTile icon={icon} tone="danger" />}
                    trailing={
                        <Icon
                            name={isExpanded ? 'chevron-up' : 'chevron-down'}
                            size={22}
                            color="textSecondary"
                        />
                    }
                />
            </TouchableRow>
            {isExpanded && (
                <View style={styles.rowDetails}>
                    <BulletList items={steps} icon="circle-medium" iconColor="danger" />
                    <Button
                        label="Read the full guide"
                        trailingIcon="arrow-right"
                        variant="neutral"
                        isCompact
                        onPress={() => openContent({ type: 'topic', id: topicId })}
                    />
                </View>
            )}
        </>
    );
}
