export function HealthCheckScreen() {
    return null;
}
