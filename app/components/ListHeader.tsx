import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRefreshOnFocus } from '../hooks/useRefreshOnFocus';
import { useAppSelector } from '../redux/hooks';
import type { ListName } from '../redux/pagedList';
import AppText from './AppText';
import Button from './Button';
import Notice from './Notice';

interface ListHeaderProps {
  listName: ListName;
  title: string;
  subtitle: string;
  hasRows: boolean;
  onRefresh: () => void;
}

/** Owns the list's refresh and its status, so that a change of focus renders no row. */
const ListHeader: FC<ListHeaderProps> = ({
  listName,
  title,
  subtitle,
  hasRows,
  onRefresh,
}) => {
  const { t } = useTranslation();
  const { isLoaded, failedPage } = useAppSelector(state => state[listName]);
  const isOnline = useAppSelector(state => state.device.isOnline);
  const hasContent = isLoaded || hasRows;
  useRefreshOnFocus(onRefresh);

  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {subtitle}
      </AppText>
      {hasContent && !isOnline && (
        <Notice
          icon="cloud-offline"
          title={t('common.offline')}
          body={t('list.cached')}
          style={styles.status}
        />
      )}
      {hasContent && isOnline && failedPage === 'first' && (
        <View style={styles.status}>
          <Notice
            isDanger
            icon="alert-circle"
            title={t('list.refreshFailed')}
            body={t('list.cached')}
          />
          <Button
            variant="tinted"
            label={t('common.retry')}
            onPress={onRefresh}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  status: { gap: 8, marginTop: 16 },
});

export default ListHeader;
