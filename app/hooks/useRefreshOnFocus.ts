import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '../redux/hooks';

/** Calls `refresh` whenever the screen becomes visible with an account and a connection. */
export function useRefreshOnFocus(refresh: () => void): void {
  const isFocused = useIsFocused();
  const canFetch = useAppSelector(
    ({ device, account }) =>
      device.isForeground && device.isOnline && account.uid !== null,
  );
  const onVisible = useEffectEvent(refresh);

  useEffect(() => {
    if (isFocused && canFetch) {
      onVisible();
    }
  }, [canFetch, isFocused]);
}
