import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { createGpxFileService } from './gpxFile.adapter';

const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    Directory: function Directory(...parts) {
        const uri = parts.join('/');
        const listFiles = () => [...mockFiles.keys()].filter((key) => key.startsWith(uri));
        return {
            toString: () => uri,
            get exists() {
                return listFiles().length > 0;
            },
            delete: () => listFiles().forEach((key) => mockFiles.delete(key)),
        };
    },
    File: function File(...parts: string[]) {
        const uri = parts.join('/');
        return {
            uri,
            size: mockFiles.get(uri)?.length ?? 0,
            text: async () => mockFiles.get(uri),
            create: () => mockFiles.set(uri, ''),
            write: (text: string) => mockFiles.set(uri, text),
            delete: () => mockFiles.delete(uri),
        };
    },
}));

const FILE_NAME = 'Prau via Dieng #2.GPX';
const COPY_URI = 'file:///cache/copy.GPX';

beforeEach(() => {
    mockFiles.clear();
    mockFiles.set(COPY_URI, '<gpx/>');
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [
            {
                name: FILE_NAME,
                uri: COPY_URI,
                mimeType: 'application/octet-stream',
                lastModified: 0,
            },
        ],
    });
});

describe('createGpxFileService', () => {
    it('opens the picker without a MIME filter', async () => {
        await createGpxFileService().pickFile();

        expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
    });

    it('reads a file whatever its name and reported type', async () => {
        const file = await createGpxFileService().pickFile();

        expect(file).toMatchObject({ name: FILE_NAME, sizeBytes: 6 });
        expect(await file!.readText()).toBe('<gpx/>');
    });

    it('resolves to null when the picker is cancelled', async () => {
        jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

        expect(await createGpxFileService().pickFile()).toBeNull();
    });

    it('deletes the cached copy', async () => {
        const file = await createGpxFileService().pickFile();
        file!.deleteCopy();

        expect(mockFiles.has(COPY_URI)).toBe(false);
    });

    it('shares the text as a GPX file', async () => {
        await createGpxFileService().shareFile({ name: 'Prau.gpx', text: '<gpx></gpx>' });

        expect(mockFiles.get('file:///cache/shared-routes/Prau.gpx')).toBe('<gpx></gpx>');
        expect(shareAsync).toHaveBeenCalledWith(
            'file:///cache/shared-routes/Prau.gpx',
            expect.objectContaining({ mimeType: 'application/gpx+xml' }),
        );
    });

    it('deletes the shared files and nothing else', async () => {
        const service = createGpxFileService();
        await service.shareFile({ name: 'Prau.gpx', text: '<gpx></gpx>' });

        service.deleteSharedFiles();

        expect([...mockFiles.keys()]).toEqual([COPY_URI]);
    });
});
