import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    centered: { flexGrow: 1, justifyContent: 'center' },
});
