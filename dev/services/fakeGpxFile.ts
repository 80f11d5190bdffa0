import {
    GPX_MIME_TYPE,
    type GpxFileService,
    type PickedFile,
    type TextFile,
} from '../../app/src/services/gpxFile.service';

function openFileChooser(): Promise<File | undefined> {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.addEventListener('change', () => resolve(input.files?.[0]));
        input.addEventListener('cancel', () => resolve(undefined));
        input.click();
    });
}

/** For the preview: the browser's file chooser is the picker, and a download is the share sheet. */
export function createBrowserGpxFileService(): GpxFileService {
    return {
        async pickFile() {
            const file = await openFileChooser();
            if (!file) {
                return null;
            }
            return {
                name: file.name,
                sizeBytes: file.size,
                readText: () => file.text(),
                deleteCopy: () => {},
            };
        },

        async shareFile({ name, text }) {
            const link = document.createElement('a');
            link.href = URL.createObjectURL(new Blob([text], { type: GPX_MIME_TYPE }));
            link.download = name;
            link.click();
            URL.revokeObjectURL(link.href);
        },

        // A download leaves no copy in the app.
        deleteSharedFiles: () => {},
    };
}

export interface FakeGpxFileService extends GpxFileService {
    /** Queues the result of one `pickFile` call. With an empty queue, the picker is cancelled. */
    queueFile(file: TextFile & Partial<PickedFile>): void;
    sharedFiles: TextFile[];
}

/** For Jest: files are held in memory. */
export function createFakeGpxFileService(): FakeGpxFileService {
    const queuedFiles: PickedFile[] = [];
    const sharedFiles: TextFile[] = [];
    return {
        sharedFiles,
        queueFile({ text, ...overrides }) {
            queuedFiles.push({
                sizeBytes: text.length,
                readText: async () => text,
                deleteCopy: () => {},
                ...overrides,
            });
        },
        pickFile: async () => queuedFiles.shift() ?? null,
        async shareFile(file) {
            sharedFiles.push(file);
        },
        deleteSharedFiles() {
            sharedFiles.length = 0;
        },
    };
}
