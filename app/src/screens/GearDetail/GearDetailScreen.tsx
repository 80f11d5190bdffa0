export function GearDetailScreen() {
    return null;
}
