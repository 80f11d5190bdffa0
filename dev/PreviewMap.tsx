export function PreviewMap() {
    return null;
}
