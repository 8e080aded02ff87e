import { useEffect, type FC } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';

interface ErrorTextProps {
  message: string;
  isCentered?: boolean;
}

const ErrorText: FC<ErrorTextProps> = ({ message, isCentered }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText
      role="alert"
      variant="detail"
      color="danger"
      isCentered={isCentered}
    >
      {message}
    </AppText>
  );
};

export default ErrorText;
