export function HealthResultScreen() {
    return null;
}
