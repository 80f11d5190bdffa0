import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { buildGear, buildHealth, buildTrip } from '../../../test/buildTrip';
import { advanceTime, pressButton, pressControl, typeText } from '../../../test/renderApp';
import { answerHealthQuestions, renderTripDetail } from '../../../test/tripActions';

async function renderHealthCheck(overrides = {}) {
    const services = await renderTripDetail(buildTrip({ gear: buildGear(), ...overrides }));
    await pressButton('Start Health Check');
    return services;
}

async function submitCondition(name) {
    await answerHealthQuestions({ hasCertificate: false });
    await pressControl('checkbox', name);
    await pressButton('See my result');
}

it('acceptance check 6: heart disease without a certificate is Not recommended, and not Ready', async () => {
    await renderHealthCheck();

    await submitCondition('Heart disease');

    expect(screen.getByRole('heading', { name: 'Not recommended' })).toBeOnTheScreen();
    await pressButton('Back to trip');
    expect(screen.queryByText('Ready')).toBeNull();
});

it('acceptance check 7: a certificate and no red flags is Fit, and Trip Detail shows Ready', async () => {
    await renderHealthCheck();

    await answerHealthQuestions({ hasCertificate: true });
    await pressButton('See my result');

    expect(screen.getByRole('heading', { name: 'Fit' })).toBeOnTheScreen();
    await pressButton('Back to trip');
    expect(screen.getByTestId('ready-strip')).toHaveTextContent(/Health: Fit.*Ready/);
});

it('shows Ready with the cautions beside it', async () => {
    await renderHealthCheck();
    await submitCondition('Asthma');

    await pressButton('Back to trip');

    expect(screen.getByTestId('ready-strip')).toHaveTextContent(/Health: Caution.*Ready/);
    expect(screen.getByText('Asthma')).toBeOnTheScreen();
});

it('says that the result is not medical advice', async () => {
    await renderHealthCheck();

    await submitCondition('Asthma');

    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

it('cannot be submitted until every question is answered', async () => {
    await renderHealthCheck();

    await pressControl('radio', /certificate.* Yes/);

    expect(screen.getByRole('button', { name: 'See my result' })).toBeDisabled();
});

it('prefills the earlier answers after the gear check has failed', async () => {
    await renderHealthCheck({
        health: buildHealth({ hasCertificate: false, conditions: ['asthma'] }),
    });

    expect(screen.getByRole('checkbox', { name: 'Asthma' })).toBeChecked();
});

it('refuses a note over 500 characters', async () => {
    await renderHealthCheck();
    await answerHealthQuestions({ hasCertificate: false });

    await typeText('Anything else?', 'a'.repeat(501));

    expect(screen.getByRole('button', { name: 'See my result' })).toBeDisabled();
});

it('asks before discarding answers', async () => {
    await renderHealthCheck();
    await pressControl('radio', /chest pain.* No/);

    await pressButton('Back');

    expect(screen.getByText('Discard your answers?')).toBeOnTheScreen();
});

it('returns to the trip when the answers are discarded', async () => {
    await renderHealthCheck();
    await pressControl('radio', /chest pain.* No/);
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByLabelText('Step 2, Health Check, active')).toBeOnTheScreen();
});

it('scrolls to the notes field when the keyboard opens', async () => {
    await renderHealthCheck();
    await answerHealthQuestions({ hasCertificate: false });
    const scrollToEnd = jest.spyOn(ScrollView.prototype, 'scrollToEnd').mockClear();

    act(() =>
        DeviceEventEmitter.emit('keyboardDidShow', {
            endCoordinates: { screenY: 340, height: 300 },
        }),
    );
    await advanceTime();

    expect(scrollToEnd).toHaveBeenCalledTimes(1);
});
