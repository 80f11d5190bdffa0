import type { Mountain } from '@puncak/core';
import { formatMonth, isInSeason } from '@puncak/core';
import { View } from 'react-native';
import { Badge } from '../../components/Badge/Badge';
import { BulletList } from '../../components/BulletList/BulletList';
import { Card } from '../../components/Card/Card';
import { Notice } from '../../components/Notice/Notice';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { toneColors, useColors } from '../../theme';
import { styles } from './style';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

function getMonthTone(mountain: Mountain, month: number) {
    if (mountain.usualClosureMonths.includes(month)) {
        return 'danger';
    }
    return isInSeason(mountain, month) ? 'action' : 'neutral';
}

export function SeasonSection({ mountain }: { mountain: Mountain }) {
    const colors = useColors();
    const { season, usualClosureMonths } = mountain;

    return (
        <>
            <SectionHeader title="When to go" />
            <Card>
                <Text variant="label">
                    {`Best from ${formatMonth(season.fromMonth)} to ${formatMonth(season.toMonth)}`}
                </Text>
                <View aria-hidden style={styles.months}>
                    {MONTHS.map((month) => {
                        const { foreground, background } =
                            toneColors[getMonthTone(mountain, month)];
                        return (
                            <View
                                key={month}
                                style={[styles.month, { backgroundColor: colors[background] }]}
                            >
                                <Text
                                    variant="caption"
                                    color={foreground}
                                    maxFontSizeMultiplier={1.5}
                                >
                                    {formatMonth(month).charAt(0)}
                                </Text>
                            </View>
                        );
                    })}
                </View>
                <View aria-hidden style={styles.legend}>
                    <Badge label="Best months" tone="action" />
                    <Badge label="Wetter" />
                    {usualClosureMonths.length > 0 && (
                        <Badge label="Usually closed" tone="danger" />
                    )}
                </View>
                <BulletList items={mountain.closureReports} />
                <Notice
                    icon="information-outline"
                    message={`These are past reports, not today’s status. Confirm before you travel. Managed by: ${mountain.authority}.`}
                />
            </Card>
        </>
    );
}
