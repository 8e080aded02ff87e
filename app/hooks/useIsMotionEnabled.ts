import { useAppSelector } from '../redux/hooks';

export function useIsMotionEnabled(): boolean {
  return useAppSelector(
    ({ device }) => device.isForeground && !device.isReduceMotionEnabled,
  );
}
