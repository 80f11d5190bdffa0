export function ImportRouteScreen() {
    return null;
}
