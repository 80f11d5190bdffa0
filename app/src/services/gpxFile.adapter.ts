import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { GPX_MIME_TYPE, type GpxFileService } from './gpxFile.service';

export function createGpxFileService(): GpxFileService {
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
            const file = new File(Paths.cache, name);
            file.create({ overwrite: true });
            file.write(text);
            await shareAsync(file.uri, { mimeType: GPX_MIME_TYPE, UTI: 'com.topografix.gpx' });
        },
    };
}
