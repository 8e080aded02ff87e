import type { LocalNotification } from '../../push/localNotification';
import { getElement } from '../dom';

export function showNotificationBanner(
  { title, body }: LocalNotification,
  onTap: () => void,
): void {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('button');
  banner.append(heading, body);
  banner.onclick = (): void => {
    banner.remove();
    onTap();
  };
  getElement('notifications').append(banner);
}
