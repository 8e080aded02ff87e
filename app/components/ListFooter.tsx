import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../redux/hooks';
import type { ListName } from '../redux/pagedList';
import Button from './Button';
import ErrorText from './ErrorText';

interface ListFooterProps {
  listName: ListName;
  label: string;
  onLoadNextPage: () => void;
}

const ListFooter: FC<ListFooterProps> = ({
  listName,
  label,
  onLoadNextPage,
}) => {
  const { t } = useTranslation();
  const { hasMore, requestId, failedPage } = useAppSelector(
    state => state[listName],
  );
  const isOnline = useAppSelector(state => state.device.isOnline);

  if (!hasMore) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {failedPage === 'next' && (
        <ErrorText message={t('errors.other')} isCentered />
      )}
      <Button
        variant="tinted"
        label={label}
        isDisabled={!isOnline}
        isBusy={requestId !== null}
        onPress={onLoadNextPage}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { gap: 8, marginTop: 16 },
});

export default ListFooter;
