export const GPX_MIME_TYPE = 'application/gpx+xml';

export interface PickedFile {
    name: string;
    sizeBytes: number;
    readText(): Promise<string>;
    /** Deletes the app's temporary copy. The user's own file is not affected. */
    deleteCopy(): void;
}

export interface TextFile {
    name: string;
    text: string;
}

export interface GpxFileService {
    /** Opens the system picker without reading the file. Resolves to null on cancellation. */
    pickFile(): Promise<PickedFile | null>;
    /** Opens the system share sheet. */
    shareFile(file: TextFile): Promise<void>;
    /** Deletes the app's copies of the files that it has shared. */
    deleteSharedFiles(): void;
}
