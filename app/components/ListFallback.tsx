import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../redux/hooks';
import Button from './Button';
import EmptyState, { type EmptyStateProps } from './EmptyState';
import Spinner from './Spinner';

interface ListFallbackProps {
  listName: 'facts' | 'history';
  emptyState: EmptyStateProps;
  onRetry: () => void;
}

/** Explains why a list shows nothing: it is empty, offline, failed or loading. */
const ListFallback: FC<ListFallbackProps> = ({
  listName,
  emptyState,
  onRetry,
}) => {
  const { t } = useTranslation();
  const { isLoaded, failedPage } = useAppSelector(state => state[listName]);
  const isOnline = useAppSelector(state => state.device.isOnline);
  const hasAccount = useAppSelector(state => state.account.uid !== null);

  if (isLoaded || !hasAccount) {
    return <EmptyState {...emptyState} />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('common.offline')}
        body={t('list.offlineEmpty')}
      />
    );
  }
  if (failedPage) {
    return (
      <EmptyState
        icon="alert-circle"
        title={t('list.failedTitle')}
        body={t('list.failedBody')}
      >
        <Button variant="tinted" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.loading}>
      <Spinner />
    </View>
  );
};

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center' },
});

export default ListFallback;
