import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { formatError } from '../i18n/formatters';

interface Mutation {
  /** Never rejects. A failure sets `errorMessage`, or shows a toast after an unmount. */
  runMutation(): Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
}

export function useMutation(mutate: () => Promise<void> | void): Mutation {
  const { i18n } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function runMutation(): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await mutate();
    } catch (error) {
      const message = formatError(i18n, error);
      if (isMountedRef.current) {
        setErrorMessage(message);
      } else {
        Toast.show({ type: 'error', text1: message });
      }
    } finally {
      setIsPending(false);
    }
  }

  return { runMutation, isPending, errorMessage };
}
