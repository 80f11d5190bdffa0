import { pressButton, pressTab, typeText } from './renderApp';

/** From any tab to the Mountain Detail of the mountain named `name`. */
export async function openMountain(name) {
    await pressTab('Mountains');
    await typeText('Search by name or province', name);
    await pressButton(name);
}
