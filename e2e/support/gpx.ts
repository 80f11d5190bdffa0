import { pressButton } from './preview';

/** Presses `buttonName`, which opens the file chooser, and picks a file that holds `text`. */
export async function chooseFile(page, buttonName, text, fileName = 'Prau via Dieng #2.GPX') {
    const chooserPromise = page.waitForEvent('filechooser');
    await pressButton(page, buttonName);
    const chooser = await chooserPromise;
    await chooser.setFiles({
        name: fileName,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(text),
    });
}

/** From Mountain Detail to the preview or the error of the file that holds `text`. */
export async function importFile(page, text, fileName = undefined) {
    await chooseFile(page, /^Add route from GPX/, text, fileName);
}
