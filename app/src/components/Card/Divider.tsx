import { View } from 'react-native';
import { useStyles } from './style';

export function Divider() {
    return <View style={useStyles().divider} />;
}
