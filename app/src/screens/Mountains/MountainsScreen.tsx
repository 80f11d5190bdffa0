export function MountainsScreen() {
    return null;
}
