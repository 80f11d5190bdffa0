export function MountainDetailScreen() {
    return null;
}
