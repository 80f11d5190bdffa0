import type { Route } from '@puncak/core';
import { getGpxFileName, serializeGpx } from '@puncak/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';
import { styles } from './style';

/** Shares `route` as a GPX file. The label tells an overview route's checkpoints from a track. */
export function ExportRouteButton({ route }: { route: Route }) {
    const { gpxFile } = useServices();
    const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

    async function shareRoute() {
        setStatus('sharing');
        try {
            await gpxFile.shareFile({ name: getGpxFileName(route), text: serializeGpx(route) });
            setStatus('idle');
        } catch {
            setStatus('failed');
        }
    }

    return (
        <View style={styles.container}>
            <Button
                variant="text"
                icon="tray-arrow-up"
                label={route.track ? 'Export GPX' : 'Export checkpoints'}
                accessibilityHint={`Shares ${route.name} as a GPX file for a watch or map app`}
                // Android rejects a second request while the share sheet is open.
                onPress={status === 'sharing' ? undefined : shareRoute}
            />
            {status === 'failed' && (
                <Text role="alert" variant="secondary" color="danger">
                    The file could not be shared. Try again.
                </Text>
            )}
        </View>
    );
}
