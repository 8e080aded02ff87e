import type { LocalNotification } from '../../push/localNotification';
import { getElement } from '../dom';

export function showNotificationBanner(
  { title, body }: LocalNotification,
  onTap: () => void,
): void {
  const banner = document.createElement('div');

  const heading = document.createElement('strong');
  heading.textContent = title;
  const openButton = document.createElement('button');
  openButton.append(heading, body);
  openButton.onclick = onTap;

  const dismissButton = document.createElement('button');
  dismissButton.textContent = '×';
  dismissButton.ariaLabel = 'Dismiss';

  banner.append(openButton, dismissButton);
  banner.onclick = (): void => banner.remove();
  getElement('notifications').append(banner);
}
