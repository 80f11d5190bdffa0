import { pressButton } from './preview';

export function getChatInput(page) {
    return page.getByRole('textbox', { name: 'Ask about hiking' });
}

export async function askQuestion(page, text) {
    await getChatInput(page).fill(text);
    await pressButton(page, 'Send');
}
