import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** The imperative calls that every mounted map has received. */
export const mapCommands = { fitToCoordinates: jest.fn(), animateCamera: jest.fn() };

export const Marker = (props) => <View testID="google-marker" {...props} />;
export const Polyline = (props) => <View testID="google-polyline" {...props} />;

/** Like the real map, it renders its children only after the `mapReady` event. */
export default function MapView({ ref, children, onMapReady, ...props }) {
    const [isReady, setIsReady] = useState(false);
    useImperativeHandle(ref, () => mapCommands);

    function handleMapReady() {
        setIsReady(true);
        onMapReady();
    }

    return (
        <View testID="google-map" {...props} onMapReady={handleMapReady}>
            {isReady && children}
        </View>
    );
}
