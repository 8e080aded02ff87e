import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../hooks/useMutation';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectStartBlocker } from '../../redux/selectors';
import { syncAccount } from '../../redux/thunks/accountThunks';
import { requestSession } from '../../redux/thunks/sessionThunks';
import Button from '../Button';
import ErrorText from '../ErrorText';

const StartButton: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const blocker = useAppSelector(selectStartBlocker);
  const isRetry =
    blocker === 'connectionFailed' || blocker === 'deletionPending';
  const { runMutation, isPending, errorMessage } = useMutation(() =>
    dispatch(isRetry ? syncAccount() : requestSession(null)),
  );

  return (
    <>
      {errorMessage && <ErrorText message={errorMessage} isCentered />}
      <Button
        label={t(isRetry ? 'common.retry' : 'home.start')}
        icon={isRetry ? 'refresh' : 'mic'}
        isDisabled={blocker === 'offline'}
        isDimmed={blocker === 'microphoneDenied'}
        isBusy={isPending}
        onPress={runMutation}
      />
    </>
  );
};

export default StartButton;
