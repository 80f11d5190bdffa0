const CRITICAL_SIGNS = /unconscious|not breathing|bleeding|collapsed|we are lost|pingsan|tersesat/i;

export function detectEmergency(text: string): boolean {
    return CRITICAL_SIGNS.test(text);
}
