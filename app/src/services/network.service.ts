export interface NetworkService {
    /** Reports the current state and every change. Returns the unsubscribe function. */
    subscribe(listener: (isOffline: boolean) => void): () => void;
}
