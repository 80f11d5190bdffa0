/** Actions that the operating system carries out. Each rejects if the device cannot. */
export interface DeviceService {
    /** Opens a web or `tel:` URL. */
    openUrl(url: string): Promise<void>;
    shareText(text: string): Promise<void>;
    composeSms(recipients: string[], text: string): Promise<void>;
    copyText(text: string): Promise<void>;
    /** A light impact; never throws. */
    playHaptic(): void;
}
