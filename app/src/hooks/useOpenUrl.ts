import { useState } from 'react';
import { useServices } from '../providers/ServicesProvider';

/** Opens a web or `tel:` URL. `failedUrl` is the last one that the device could not open. */
export function useOpenUrl(): { openUrl: (url: string) => void; failedUrl: string | null } {
    const { device } = useServices();
    const [failedUrl, setFailedUrl] = useState<string | null>(null);

    function openUrl(url: string) {
        device.openUrl(url).catch(() => setFailedUrl(url));
    }

    return { openUrl, failedUrl };
}
