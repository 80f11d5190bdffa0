import { fireEvent, screen } from '@testing-library/react-native';
import {
    advanceTime,
    pressButton,
    pressControl,
    pressTab,
    renderApp,
    typeText,
} from '../../../test/renderApp';

async function searchMountains(query) {
    const services = await renderApp();
    await pressTab('Mountains');
    await typeText('Search by name or province', query);
    await advanceTime();
    return services;
}

async function openMountain(name) {
    const services = await searchMountains(name);
    await pressButton(name);
    return services;
}

describe('Mountains', () => {
    it('finds a mountain by its Indonesian title', async () => {
        await searchMountains('Gunung Prau');

        expect(screen.getByRole('button', { name: 'Prau' })).toHaveTextContent(
            /2,590 m.*Central Java.*Easy/,
        );
    });

    it('filters by difficulty', async () => {
        await searchMountains('');

        await pressControl('radio', 'Expert');

        const names = screen
            .getAllByText(/^(Gede|Semeru|Raung)$/)
            .map(({ props }) => props.children);
        expect(names).toEqual(['Semeru', 'Raung']);
    });

    it('leads from the no-results state back to all mountains', async () => {
        await searchMountains('Everest');

        await pressButton('Show all mountains');

        expect(screen.getByRole('button', { name: 'Gede' })).toBeOnTheScreen();
    });
});

describe('Mountain Detail', () => {
    it('shows the planning time under an estimate from the formula', async () => {
        await openMountain('Rinjani');

        expect(screen.getByText('Allow about 8:50 with breaks')).toBeOnTheScreen();
    });

    it('dates the volcano alert level', async () => {
        await openMountain('Rinjani');

        expect(screen.getByText(/That report is from 28 Dec 2026/)).toBeOnTheScreen();
    });
});

describe('the plan sheet', () => {
    async function openPlanSheet() {
        const services = await openMountain('Prau');
        await pressButton('Plan this climb');
        return services;
    }

    it('acceptance check 2: planning for today opens Trip Detail with Gear active and Health locked', async () => {
        await openPlanSheet();

        await pressButton('Wednesday, 7 July');
        await pressButton('Create trip for Wed 7 Jul');

        expect(screen.getByLabelText('Step 1, Gear Check, active')).toBeOnTheScreen();
        expect(screen.getByLabelText('Step 2, Health Check, locked')).toBeOnTheScreen();
    });

    it('plans the selected route', async () => {
        await openPlanSheet();

        await pressControl('radio', 'Via Wates');
        await pressButton('Saturday, 10 July');
        await pressButton(/^Create trip/);

        expect(screen.getByText('Via Wates · Saturday, 10 July')).toBeOnTheScreen();
    });

    it('disables yesterday', async () => {
        await openPlanSheet();

        expect(screen.getByRole('button', { name: 'Tuesday, 6 July' })).toBeDisabled();
    });

    it('refuses a selected date that passes while the sheet is open', async () => {
        await openPlanSheet();
        await pressButton('Wednesday, 7 July');

        jest.setSystemTime(Date.parse('2027-07-09T02:00:00Z'));
        await advanceTime(10_000);

        expect(screen.getByText('That date has passed. Pick today or later.')).toBeOnTheScreen();
    });

    it('creates one trip on a double tap', async () => {
        const { storage } = await openPlanSheet();
        await pressButton('Saturday, 10 July');
        const button = screen.getByRole('button', { name: /^Create trip/ });

        fireEvent.press(button);
        fireEvent.press(button);
        await advanceTime();

        expect([...storage.values.keys()].filter((key) => key.startsWith('trip/'))).toHaveLength(1);
    });
});
