import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
