import { StyleSheet } from 'react-native';
import { radii } from '../../theme';

export const styles = StyleSheet.create({
    thumbnail: { width: 40, height: 40, borderRadius: radii.card, overflow: 'hidden' },
});
