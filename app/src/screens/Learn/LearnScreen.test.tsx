import { topics } from '@puncak/core';
import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, renderApp, typeText } from '../../../test/renderApp';

const SEARCH_LABEL = 'Search topics and gear';

beforeEach(async () => {
    await renderApp();
    await pressTab('Learn');
});

describe('library', () => {
    it('shows every topic once, with its reading time', () => {
        expect(screen.getAllByText(/ · \d min$/)).toHaveLength(topics.length);
    });

    it('states once that no clinician has reviewed the articles', () => {
        expect(screen.getAllByText(/No clinician has reviewed/)).toHaveLength(1);
    });

    it('opens the featured topic', async () => {
        await pressButton(/^Altitude sickness/);

        expect(screen.getByRole('heading', { name: 'Early signs' })).toBeOnTheScreen();
    });
});

describe('search', () => {
    it('finds both topics and gear', async () => {
        await typeText(SEARCH_LABEL, 'water');

        expect(screen.getByRole('button', { name: /^Water and food/ })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /^Water filter/ })).toBeOnTheScreen();
    });

    it('hides topics that do not match', async () => {
        await typeText(SEARCH_LABEL, 'gaiters');

        expect(screen.queryByText('Navigation')).not.toBeOnTheScreen();
    });

    it('opens a gear result', async () => {
        await typeText(SEARCH_LABEL, 'gaiters');

        await pressButton(/^Gaiters/);

        expect(screen.getByText('80–300 g')).toBeOnTheScreen();
    });

    it('keeps the library for a query of only white space', async () => {
        await typeText(SEARCH_LABEL, '   ');

        expect(screen.getByText('Start here')).toBeOnTheScreen();
    });

    it('shows the no-results state when nothing matches', async () => {
        await typeText(SEARCH_LABEL, 'snowboard');

        expect(screen.getByText('No topics or gear match')).toBeOnTheScreen();
    });

    it('returns to the library from the no-results state', async () => {
        await typeText(SEARCH_LABEL, 'snowboard');

        await pressButton('Show all topics');

        expect(screen.getByText('Start here')).toBeOnTheScreen();
    });

    it('opens the Assistant from the no-results state', async () => {
        await typeText(SEARCH_LABEL, 'snowboard');

        await pressButton('Ask the Assistant');

        expect(screen.getByRole('tab', { name: 'Assistant' })).toBeSelected();
    });
});
