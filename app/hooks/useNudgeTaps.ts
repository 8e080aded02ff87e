import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useAppDispatch } from '../redux/hooks';
import { subscribeToNudgeTaps } from '../redux/thunks/sessionThunks';

/** A tap can arrive on any screen, so a toast says why it starts nothing offline. */
export function useNudgeTaps(isEnabled: boolean): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return dispatch(
      subscribeToNudgeTaps(() =>
        Toast.show({ type: 'error', text1: t('errors.network') }),
      ),
    );
  }, [dispatch, isEnabled, t]);
}
