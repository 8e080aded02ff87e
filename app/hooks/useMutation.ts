import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatError } from '../i18n/formatters';

interface Mutation {
  /** Never rejects. A failure sets `errorMessage`. */
  runMutation(): Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
}

export function useMutation(mutate: () => Promise<void> | void): Mutation {
  const { i18n } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runMutation(): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await mutate();
    } catch (error) {
      setErrorMessage(formatError(i18n, error));
    } finally {
      setIsPending(false);
    }
  }

  return { runMutation, isPending, errorMessage };
}
