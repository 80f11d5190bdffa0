/** The subset of AsyncStorage that the app uses. */
export interface StorageService {
    getAllKeys(): Promise<readonly string[]>;
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    multiRemove(keys: readonly string[]): Promise<void>;
}
