import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const apiUrl =
    process.env.EXPO_PUBLIC_API_URL ??
    (lanAddress && `http://${lanAddress}:${process.env.PORT ?? 3000}`);
if (!apiUrl) {
    throw new Error('no external IPv4 address found; join a network or set EXPO_PUBLIC_API_URL');
}

const { result } = concurrently(
    [
        { command: 'npm run dev:api' },
        { command: 'npm run start --workspace app', env: { EXPO_PUBLIC_API_URL: apiUrl } },
    ],
    // Raw output keeps Expo's QR code and keyboard commands working.
    { raw: true, killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
