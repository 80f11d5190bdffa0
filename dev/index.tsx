import '@expo/metro-runtime';
import { App } from '@puncak/app/src/App';
import { registerRootComponent } from 'expo';
import { createPreviewServices } from './createPreviewServices';
import { PreviewMap } from './PreviewMap';

const services = createPreviewServices(new URL(window.location.href));

function Preview() {
    return <App services={services} mapComponent={PreviewMap} />;
}

registerRootComponent(Preview);
