import type { ReactNode } from 'react';
import { Children } from 'react';
import { View } from 'react-native';
import { styles } from './style';

/** Buttons that share a row, and wrap when their labels need the width. */
export function ButtonRow({ children }: { children: ReactNode }) {
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
        </View>
    );
}
