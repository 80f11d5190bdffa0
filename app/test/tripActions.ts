import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from './renderApp';

/** From Home to the Trip Detail of the trip named `tripName`. */
export async function openTrip(tripName = 'Prau') {
    await pressButton(tripName);
}

/** Renders the app with `trip` stored, on its Trip Detail. */
export async function renderTripDetail(trip, options = {}) {
    const services = await renderApp({ ...options, trips: [trip] });
    await openTrip(trip.name);
    return services;
}

/** On Health Check: answers every question as a healthy hiker would. */
export async function answerHealthQuestions({ hasCertificate }) {
    const names = [
        /chest pain.* No/,
        /fainted.* No/,
        /breath.* No/,
        /been ill.* No/,
        /Sleep.* Yes/,
        /exercised.* Yes/,
    ];
    names.forEach((name) => fireEvent.press(screen.getByRole('radio', { name })));
    await pressControl('radio', hasCertificate ? /certificate.* Yes/ : /certificate.* No/);
}
