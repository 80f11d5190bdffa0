import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList, KeyboardAvoidingView, TextInput } from 'react-native';
import { createFakeChatService } from '../../../../dev/services/fakeChat';
import { createFakeNetworkService } from '../../../../dev/services/fakeNetwork';
import { buildTrip } from '../../../test/buildTrip';
import { createTestServices } from '../../../test/createTestServices';
import {
    advanceTime,
    pressButton,
    pressTab,
    renderApp,
    restartApp,
    typeText,
} from '../../../test/renderApp';

const INPUT_LABEL = 'Ask about hiking';
const QUESTION = 'Do I need a headlamp?';
const CANNED_ANSWER = /^Pack a rain jacket/;

async function renderAssistant({
    chat = createFakeChatService(),
    isOffline = false,
    trips = [],
} = {}) {
    const network = createFakeNetworkService({ isOffline });
    const services = await renderApp({ services: createTestServices({ chat, network }), trips });
    await pressTab('Assistant');
    return services;
}

async function askQuestion(text = QUESTION) {
    await typeText(INPUT_LABEL, text);
    await pressButton('Send');
}

function createChatReplyingWith(reply) {
    return {
        requestReply: async () => ({ text: 'An answer.', links: [], intent: 'hiking', ...reply }),
    };
}

describe('input', () => {
    it.each([
        ['white space', '  '],
        ['501 characters', 'a'.repeat(501)],
    ])('disables Send for %s', async (_name, text) => {
        await renderAssistant();

        await typeText(INPUT_LABEL, text);

        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    it('shows a counter near the limit that counts an emoji once', async () => {
        await renderAssistant();

        await typeText(INPUT_LABEL, '🌋'.repeat(480));

        expect(screen.getByText('480/500')).toBeVisible();
    });

    it('is emptied by Send', async () => {
        await renderAssistant();

        await askQuestion();

        expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
    });

    it('keeps the draft after it loses and regains focus', async () => {
        await renderAssistant();
        await typeText(INPUT_LABEL, QUESTION);

        fireEvent(screen.getByLabelText(INPUT_LABEL), 'blur');
        await pressTab('Home');
        await pressTab('Assistant');

        expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(QUESTION);
    });

    it('is inside a view that avoids the keyboard', async () => {
        await renderAssistant();

        const inputs = screen
            .UNSAFE_getAllByType(KeyboardAvoidingView)
            .flatMap((view) => view.findAllByType(TextInput));

        expect(inputs.map(({ props }) => props.placeholder)).toContain(INPUT_LABEL);
    });

    it('does not re-render the thread on a keystroke', async () => {
        await renderAssistant();
        await askQuestion();
        const getThreadProps = () =>
            screen.UNSAFE_getAllByType(FlatList).find(({ props }) => props.inverted).props;
        const propsBefore = getThreadProps();

        await typeText(INPUT_LABEL, 'a');

        expect(getThreadProps()).toBe(propsBefore);
    });
});

describe('suggested questions', () => {
    it('name the mountain of the next trip', async () => {
        await renderAssistant({ trips: [buildTrip()] });

        expect(screen.getByRole('button', { name: /How hard is Prau\?/ })).toBeVisible();
    });

    it('are answered when pressed', async () => {
        await renderAssistant();

        await pressButton(/What are the essentials\?/);

        expect(screen.getByText(CANNED_ANSWER)).toBeVisible();
    });

    it('are hidden under the rescue card', async () => {
        await renderAssistant();

        await askQuestion('my friend is unconscious');

        expect(screen.queryByRole('button', { name: /What are the essentials\?/ })).toBeNull();
    });

    it('omit a question that was already asked', async () => {
        await renderAssistant();

        await askQuestion('What are the essentials?');

        expect(screen.queryByRole('button', { name: /What are the essentials\?/ })).toBeNull();
    });
});

describe('reply', () => {
    it('replaces the typing indicator', async () => {
        await renderAssistant({ chat: createFakeChatService('slow') });
        await askQuestion();
        expect(screen.getByLabelText('The assistant is typing')).toBeVisible();

        await advanceTime(5000);

        expect(screen.queryByLabelText('The assistant is typing')).toBeNull();
    });

    it('is announced to a screen reader', async () => {
        await renderAssistant({ chat: createChatReplyingWith({ text: 'Bring gloves.' }) });

        await askQuestion();

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            'Bring gloves.',
        );
    });

    it.each([
        ['mountain', 'rinjani', 'Rinjani'],
        ['topic', 'hypothermia', 'Hypothermia'],
        ['gear', 'headlamp', 'Headlamp'],
    ])('opens a %s from its link chip', async (type, id, name) => {
        await renderAssistant({ chat: createChatReplyingWith({ links: [{ type, id }] }) });
        await askQuestion();

        await pressButton(name);

        expect(screen.getAllByRole('heading', { name })[0]).toBeOnTheScreen();
    });

    it('is still shown after a restart', async () => {
        const services = await renderAssistant();
        await askQuestion();

        await restartApp(services);
        await pressTab('Assistant');

        expect(screen.getByText(CANNED_ANSWER)).toBeVisible();
    });

    it('is removed by Clear chat', async () => {
        await renderAssistant();
        await askQuestion();

        await pressButton('Clear chat');
        await pressButton('Clear');

        expect(screen.queryByText(CANNED_ANSWER)).toBeNull();
    });
});

describe('failed message', () => {
    it('acceptance check 11: shows "You\'re offline" and Retry without a network', async () => {
        await renderAssistant({ isOffline: true });

        await askQuestion();

        expect(screen.getByText("You're offline")).toBeVisible();
        expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    });

    it('shows a generic error when the server fails', async () => {
        await renderAssistant({ chat: createFakeChatService('error') });

        await askQuestion();

        expect(screen.getByText('Something went wrong')).toBeVisible();
    });

    it('is answered by Retry once the network is back', async () => {
        const { network } = await renderAssistant({ isOffline: true });
        await askQuestion();
        act(() => network.setOffline(false));

        await pressButton('Retry');

        expect(screen.getByText(CANNED_ANSWER)).toBeVisible();
    });

    it('links the matching guide page', async () => {
        await renderAssistant({ isOffline: true });

        await askQuestion('Do I need a headlamp?');

        expect(screen.getByRole('button', { name: 'Headlamp' })).toBeVisible();
    });

    it('offers a call to rescue', async () => {
        const { device } = await renderAssistant({ isOffline: true });
        await askQuestion();

        await pressButton('In danger? Call 115');

        expect(device.openUrl).toHaveBeenCalledWith('tel:115');
    });
});

describe('rescue card', () => {
    it('calls 115 for an emergency typed offline', async () => {
        const { device } = await renderAssistant({ isOffline: true });
        await askQuestion('my friend is unconscious');

        await pressButton('Call 115');

        expect(device.openUrl).toHaveBeenCalledWith('tel:115');
    });

    it.each([
        ['emergency', 1],
        ['off_topic', 0],
    ])('for a reply with intent %s appears %i times', async (intent, expectedCount) => {
        await renderAssistant({ chat: createChatReplyingWith({ intent }) });

        await askQuestion();

        expect(screen.queryAllByText('Call rescue now')).toHaveLength(expectedCount);
    });
});
