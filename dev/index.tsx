import '@expo/metro-runtime';
import { App } from '@puncak/app/src/App';
import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';
import { createPreviewServices } from './createPreviewServices';
import './preview.css';
import { PreviewMap } from './PreviewMap';

// react-native-modal listens for Android's back button, which a browser does not have.
LogBox.ignoreLogs(['BackHandler is not supported on web']);

const services = createPreviewServices(new URL(window.location.href));

function Preview() {
    return <App services={services} mapComponent={PreviewMap} />;
}

registerRootComponent(Preview);
