import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { GPX_MIME_TYPE, type GpxFileService } from './gpxFile.service';

export function createGpxFileService(): GpxFileService {
    const sharedDirectory = new Directory(Paths.cache, 'shared-routes');

    return {
        async pickFile() {
            // A GPX MIME filter disables GPX files in the system pickers, so the content decides.
            const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
            const asset = result.assets?.[0];
            if (!asset) {
                return null;
            }
            const cachedCopy = new File(asset.uri);
            return {
                name: asset.name,
                sizeBytes: cachedCopy.size,
                readText: () => cachedCopy.text(),
                deleteCopy: () => cachedCopy.delete(),
            };
        },

        async shareFile({ name, text }) {
            // The receiving app may read the file after the sheet closes, so it stays in the cache.
            const file = new File(sharedDirectory, name);
            file.create({ overwrite: true, intermediates: true });
            file.write(text);
            await shareAsync(file.uri, { mimeType: GPX_MIME_TYPE, UTI: 'com.topografix.gpx' });
        },

        deleteSharedFiles() {
            if (sharedDirectory.exists) {
                sharedDirectory.delete();
            }
        },
    };
}
