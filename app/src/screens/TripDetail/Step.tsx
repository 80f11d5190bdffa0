import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { useStyles } from './style';

interface StepProps {
    number: number;
    title: string;
    description: string;
    status: 'passed' | 'active' | 'locked';
    isLast?: boolean;
    trailing?: ReactNode;
    /** Shown only while the step is active. */
    children?: ReactNode;
}

export function Step({
    number,
    title,
    description,
    status,
    isLast,
    trailing,
    children,
}: StepProps) {
    const styles = useStyles();
    const isLocked = status === 'locked';

    return (
        <View style={styles.step}>
            <View style={styles.stepRail}>
                <View
                    accessible
                    role="img"
                    aria-label={`Step ${number}, ${title}, ${status}`}
                    style={[styles.stepNode, !isLocked && styles.reachedNode]}
                >
                    {status === 'passed' ? (
                        <Icon name="check-bold" size={18} color="onAction" />
                    ) : (
                        <Text
                            weight="bold"
                            color={isLocked ? 'textSecondary' : 'onAction'}
                            maxFontSizeMultiplier={1.3}
                        >
                            {number}
                        </Text>
                    )}
                </View>
                {!isLast && (
                    <View
                        style={[styles.stepConnector, status === 'passed' && styles.reachedNode]}
                    />
                )}
            </View>
            <View style={[styles.stepBody, !isLast && styles.stepSpacing]}>
                <View style={styles.stepHeading}>
                    <View style={styles.stepText}>
                        <Text variant="label">{title}</Text>
                        <Text variant="secondary" color="textSecondary">
                            {description}
                        </Text>
                    </View>
                    {trailing}
                </View>
                {status === 'active' && children}
            </View>
        </View>
    );
}
