import type { FC } from 'react';
import PermissionSheet from '../components/home/PermissionSheet';
import ToastHost from '../components/ToastHost';
import { useNudgeTaps } from '../hooks/useNudgeTaps';
import { useAppSelector } from '../redux/hooks';
import LaunchScreen from '../screens/LaunchScreen';
import RootStack from './RootStack';

/** The screens, and the overlays that any of them can show. */
const AppShell: FC = () => {
  const isLaunched = useAppSelector(state => state.device.isLaunched);
  useNudgeTaps(isLaunched);

  if (!isLaunched) {
    return <LaunchScreen />;
  }
  return (
    <>
      <RootStack />
      <PermissionSheet />
      <ToastHost />
    </>
  );
};

export default AppShell;
