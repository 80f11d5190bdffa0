import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';
import type { DeviceService } from './device.service';

export function createDeviceService(): DeviceService {
    return {
        async openUrl(url) {
            await Linking.openURL(url);
        },
        async shareText(text) {
            await Share.share({ message: text });
        },
        async composeSms(recipients, text) {
            await sendSMSAsync(recipients, text);
        },
        async copyText(text) {
            await setStringAsync(text);
        },
        playHaptic() {
            // A device without a vibration motor rejects; the visual feedback remains.
            impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
        },
    };
}
