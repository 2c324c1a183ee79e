import '@fontsource-variable/inter/index.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App.tsx';
import { PRODUCTION_CONFIG } from '../../src/connection/AppConfig.ts';
import { deleteServerLink, saveServerLink } from '../../src/connection/serverLink.ts';
import type { PreviewSetup } from '../bridgeContract.ts';
import { fetchBridgeJson } from './bridgeClient.ts';
import { createBrowserPlatformServices } from './createBrowserPlatformServices.ts';
import { emulateFontScale } from './emulateFontScale.ts';

// Shorter than on the phone, so that an order typed beside the preview appears at once.
const POLL_INTERVAL_MS = 2_000;

const searchParameters = new URLSearchParams(location.search);
const platformServices = createBrowserPlatformServices(searchParameters);
const setup = await fetchBridgeJson<PreviewSetup>('/setup');

if (searchParameters.has('unpaired')) await deleteServerLink(platformServices);
else await saveServerLink(platformServices, setup.link);

const config = {
  ...PRODUCTION_CONFIG,
  pollIntervalMs: POLL_INTERVAL_MS,
  baseRpcUrls: setup.baseRpcUrls,
};
emulateFontScale();
// A scene must also fail on an error that an error boundary has caught.
createRoot(document.querySelector('#root') as Element, {
  onCaughtError: (error) => reportError(error),
}).render(<App platformServices={platformServices} config={config} />);
