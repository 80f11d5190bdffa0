import type { DeviceService } from '@puncak/app/src/services/device.service';

/** Shows what the share sheet or the SMS composer would receive in a browser dialog. */
export function createBrowserDeviceService(): DeviceService {
    return {
        async openUrl(url) {
            window.open(url, '_blank', 'noopener');
        },
        shareText: async (text) => window.alert(text),
        composeSms: async (recipients, text) =>
            window.alert(`SMS to: ${recipients.join(', ')}\n\n${text}`),
        copyText: (text) => navigator.clipboard.writeText(text),
        playHaptic: () => undefined,
    };
}
