import { getElement } from '../dom';

export function showPanelMessage(message: string): void {
  getElement<HTMLDetailsElement>('panel-details').open = true;
  const output = getElement('panel-message');
  output.textContent = message;
  if (message) {
    output.scrollIntoView({ block: 'nearest' });
  }
}

/** Returns a click or submit handler that runs `action` and shows its error in the panel. */
export function createPanelHandler(
  action: () => Promise<void>,
): (event: Event) => void {
  return event => {
    event.preventDefault();
    showPanelMessage('');
    action().catch((error: Error) => showPanelMessage(error.message));
  };
}
