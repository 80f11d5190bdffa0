import type { HealthResult } from '@puncak/core';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { HEALTH_RESULTS } from '../../components/Readiness/readinessLabels';
import { Text } from '../../components/Text/Text';
import type { ColorName } from '../../theme';
import { useColors } from '../../theme';
import { styles } from './style';

const RESULT_ORDER: HealthResult[] = ['fit', 'caution', 'not_recommended'];

const APPEARANCES: Record<HealthResult, { summary: string; fill: ColorName; onFill: ColorName }> = {
    fit: { summary: 'Nothing in your answers holds you back.', fill: 'action', onFill: 'onAction' },
    caution: { summary: 'You may continue, with extra care.', fill: 'amber', onFill: 'onAmber' },
    not_recommended: {
        summary: 'Please do not climb until you have seen a doctor.',
        fill: 'accent',
        onFill: 'onCall',
    },
};

export function ResultSummary({ result }: { result: HealthResult }) {
    const colors = useColors();
    const { label, icon } = HEALTH_RESULTS[result];
    const { summary, fill, onFill } = APPEARANCES[result];

    return (
        <View style={styles.summary}>
            <View style={styles.emblem}>
                <View style={[styles.halo, { backgroundColor: colors[fill] }]} />
                <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
                    <Icon name={icon} size={36} color={onFill} />
                </View>
            </View>
            <Text role="heading" variant="title" style={styles.centered}>
                {label}
            </Text>
            <Text color="textSecondary" style={styles.centered}>
                {summary}
            </Text>
            <View aria-hidden style={styles.scale}>
                {RESULT_ORDER.map((level) => (
                    <View
                        key={level}
                        style={[styles.scaleLevel, level === 'not_recommended' && styles.wideLevel]}
                    >
                        <View
                            style={[
                                styles.scaleBar,
                                { backgroundColor: colors[APPEARANCES[level].fill] },
                                level !== result && styles.inactiveBar,
                            ]}
                        />
                        <Text
                            variant="caption"
                            weight={level === result ? 'bold' : 'regular'}
                            color={level === result ? 'text' : 'textSecondary'}
                            maxFontSizeMultiplier={1.1}
                            style={styles.centered}
                        >
                            {HEALTH_RESULTS[level].label}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
