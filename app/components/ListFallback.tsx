import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../context/theme';
import { useAppSelector } from '../redux/hooks';
import type { ListName } from '../redux/pagedList';
import Button from './Button';
import EmptyState, { type EmptyStateProps } from './EmptyState';

interface ListFallbackProps {
  listName: ListName;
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
  const palette = usePalette();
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
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={palette.accent}
      style={styles.loading}
    />
  );
};

const styles = StyleSheet.create({
  loading: { flexGrow: 1 },
});

export default ListFallback;
