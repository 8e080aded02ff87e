/** `npm run android`: forwards the ports of `npm run dev` to each device, then runs a debug build. */
import { execFileSync, spawnSync } from 'node:child_process';
import { adb, getAdbPath } from '@react-native-community/cli-platform-android';
import { PHONE_PORTS } from '../stackAddress';

const adbPath = getAdbPath();
const deviceIds = adb.getDevices(adbPath);
if (deviceIds.length === 0) {
  console.error(
    `"${adbPath} devices" lists no device: set ANDROID_HOME, then connect a phone with USB debugging or start an emulator.`,
  );
  process.exit(1);
}

for (const deviceId of deviceIds) {
  for (const port of PHONE_PORTS) {
    const socket = `tcp:${port}`;
    execFileSync(adbPath, ['-s', deviceId, 'reverse', socket, socket]);
  }
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('react-native/cli.js'),
    'run-android',
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit' },
);
process.exit(status ?? 1);
