import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    container: { alignItems: 'flex-start', flexShrink: 1 },
});
