/** The top-level page: the simulated device, its launcher and the developer panel. */
import { PREVIEW_ROUTES, type PreviewConfig } from './config';
import { createPreviewDevice } from './device/previewDevice';
import { getElement } from './dom';
import { bindPanel } from './panel/panel';

const APP_CLOSED_QUERY = '?closed';
const isFramed = matchMedia('(min-width: 800px)').matches;
const launcher = getElement('launcher');

function mountApp(): void {
  if (isFramed) {
    const iframe = document.createElement('iframe');
    iframe.title = 'Doran';
    iframe.src = '/app.html';
    getElement('app').append(iframe);
  } else {
    void import('./appMain');
  }
}

function launchAppIfClosed(): void {
  if (!launcher.hidden) {
    launcher.hidden = true;
    history.replaceState(null, '', '/');
    mountApp();
  }
}

document.body.classList.toggle('framed', isFramed);
getElement<HTMLDetailsElement>('panel-details').open = isFramed;

const configResponse = await fetch(PREVIEW_ROUTES.config);
const config: PreviewConfig = await configResponse.json();
window.previewDevice = createPreviewDevice(config, launchAppIfClosed);
bindPanel(config, window.previewDevice);

getElement('open-app').onclick = launchAppIfClosed;
// A navigation discards all JavaScript state, as killing the app does on a phone.
getElement('quit-app').onclick = (): void => location.assign(APP_CLOSED_QUERY);

if (location.search === APP_CLOSED_QUERY) {
  launcher.hidden = false;
} else {
  mountApp();
}
