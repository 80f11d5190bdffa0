import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';

it('shows the address when the device cannot open a link', async () => {
    const { device } = await renderApp();
    device.openUrl.mockRejectedValue(new Error('no browser'));
    await pressButton('Settings');

    await pressControl('link', 'Weather data by Open-Meteo.com');

    expect(
        screen.getByText('The link did not open. Visit https://open-meteo.com/'),
    ).toBeOnTheScreen();
});
