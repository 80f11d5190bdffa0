import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';
import { useStyles } from './style';

/** The tint is fixed to the screen, so it cannot be mistaken for terrain. */
export function MapBackground({ style, children, ...props }: ViewProps) {
    const styles = useStyles();
    const colors = useColors();

    return (
        <View testID="svg-map" {...props} style={[styles.background, style]}>
            <LinearGradient
                colors={[colors.mapTop, colors.mapBottom]}
                style={StyleSheet.absoluteFill}
            />
            {children}
        </View>
    );
}
