import { getTopic } from '@puncak/core';
import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, renderApp } from '../../../test/renderApp';

const { sections } = getTopic('hypothermia');

beforeEach(async () => {
    await renderApp();
    await pressTab('Learn');
    await pressButton(/^Hypothermia/);
});

it('shows the category and the reading time', () => {
    expect(screen.getByText('Health')).toBeOnTheScreen();
    expect(screen.getByText('5 min read')).toBeOnTheScreen();
});

it('shows every heading, paragraph and list item', () => {
    const expectedTexts = sections.flatMap(({ heading, body, list }) => [
        heading,
        ...body.split('\n\n'),
        ...(list?.items ?? []),
    ]);

    expect(expectedTexts.filter((text) => !screen.queryByText(text))).toEqual([]);
});

it('numbers the steps of an ordered list from 1', () => {
    expect(screen.getByRole('listitem', { name: /Get them out of the wind/ })).toHaveTextContent(
        /^1Get them/,
    );
});

it('shows the "act now" callout', () => {
    expect(screen.getByText('Call 115 now')).toBeOnTheScreen();
});

it('opens related gear', async () => {
    await pressButton(/^Sleeping pad/);

    expect(screen.getByText('300–600 g')).toBeOnTheScreen();
});

it('opens a related topic', async () => {
    await pressButton(/^Packing/);

    expect(
        screen.getByRole('heading', { name: 'What to pack: the ten essentials' }),
    ).toBeOnTheScreen();
});

it('returns from a related topic to the article that linked to it', async () => {
    await pressButton(/^Packing/);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Know the stages' })).toBeOnTheScreen();
});
