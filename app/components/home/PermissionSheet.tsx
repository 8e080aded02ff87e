import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../hooks/useMutation';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { permissionPromptClosed } from '../../redux/slices/sessionSlice';
import {
  openSystemSettings,
  requestMicrophonePermission,
} from '../../redux/thunks/sessionThunks';
import Button from '../Button';
import ErrorText from '../ErrorText';
import Sheet from '../Sheet';

const PermissionSheet: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(
    state => state.session.permissionPrompt !== null,
  );
  const isDenied = useAppSelector(state => state.device.isMicrophoneDenied);
  const { runMutation, isPending, errorMessage } = useMutation(() =>
    dispatch(isDenied ? openSystemSettings() : requestMicrophonePermission()),
  );
  const closeSheet = (): void => {
    dispatch(permissionPromptClosed());
  };

  return (
    <Sheet
      isOpen={isOpen}
      icon={isDenied ? 'mic-off' : 'mic'}
      title={t('permission.title')}
      body={t(isDenied ? 'permission.deniedBody' : 'permission.body')}
      onClose={closeSheet}
    >
      {errorMessage && <ErrorText message={errorMessage} isCentered />}
      <Button
        label={t(isDenied ? 'permission.openSettings' : 'permission.allow')}
        isBusy={isPending}
        onPress={runMutation}
      />
      <Button
        variant="plain"
        label={t('permission.notNow')}
        onPress={closeSheet}
      />
    </Sheet>
  );
};

export default PermissionSheet;
