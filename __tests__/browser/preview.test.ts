import { tapButton, waitForText } from './support/screens';
import { withApp } from './support/withApp';

function removeInputDevices() {
  navigator.mediaDevices.enumerateDevices = async () => [];
}

test(
  'with no input device, a typed line becomes a turn in the phone frame',
  withApp(
    async page => {
      const phone = page.frameLocator('iframe');
      await waitForText(page, 'virtual microphone');
      await tapButton(phone, 'Start');
      await phone.getByTestId('line-companion').waitFor();

      await page.getByLabel('Type a turn').fill('I had noodles for lunch.');
      await tapButton(page, 'Say it');

      await phone.getByTestId('line-companion').nth(1).waitFor();
      expect(await phone.getByTestId('line-user').innerText()).toContain(
        'I had noodles for lunch.',
      );
    },
    {
      viewport: { width: 1280, height: 900 },
      permissions: [],
      initScript: removeInputDevices,
    },
  ),
);
