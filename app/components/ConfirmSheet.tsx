import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../hooks/useMutation';
import Button from './Button';
import ErrorText from './ErrorText';
import Sheet, { type SheetProps } from './Sheet';

interface ConfirmActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes once this resolves, and shows the error if it rejects. */
  onConfirm: () => Promise<void> | void;
  onClose: () => void;
}

/** Unmounts when the sheet closes, which clears its error. */
const ConfirmActions: FC<ConfirmActionsProps> = ({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation();
  const { runMutation, isPending, errorMessage } = useMutation(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <>
      {errorMessage && <ErrorText message={errorMessage} isCentered />}
      <Button
        variant="danger"
        label={confirmLabel}
        isBusy={isPending}
        onPress={runMutation}
      />
      <Button
        variant="plain"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isPending}
        onPress={onClose}
      />
    </>
  );
};

const ConfirmSheet: FC<SheetProps & ConfirmActionsProps> = ({
  isOpen,
  title,
  body,
  icon,
  ...actionProps
}) => (
  <Sheet
    isDanger
    isOpen={isOpen}
    title={title}
    body={body}
    icon={icon}
    onClose={actionProps.onClose}
  >
    <ConfirmActions {...actionProps} />
  </Sheet>
);

export default ConfirmSheet;
