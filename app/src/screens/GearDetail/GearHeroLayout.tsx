import type { GearItem } from '@puncak/core';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentImage } from '../../components/ContentImage/ContentImage';
import { getGearBackgroundColor } from '../../components/ContentImage/GearImage';
import { BackButton } from '../../components/IconButton/BackButton';
import { spacing } from '../../theme';
import { useStyles } from './style';

const IMAGE_HEIGHT_RATIO = 0.3;

/** The item on its pastel background, above a sheet that holds `children`. */
export function GearHeroLayout({ item, children }: { item: GearItem; children: ReactNode }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const imageHeight = useWindowDimensions().height * IMAGE_HEIGHT_RATIO;

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            {/* The pastel background is light in both themes. */}
            {isFocused && <StatusBar style="dark" />}
            <View style={[styles.backdrop, { backgroundColor: getGearBackgroundColor(item) }]} />
            <View style={styles.header}>
                <BackButton />
            </View>
            <ScrollView contentContainerStyle={styles.content}>
                <ContentImage
                    imageUrl={item.imageUrl}
                    contentFit="contain"
                    style={{ height: imageHeight }}
                />
                <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xxl }]}>
                    {children}
                </View>
            </ScrollView>
        </View>
    );
}
