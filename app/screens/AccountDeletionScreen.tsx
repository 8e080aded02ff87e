import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import ConfirmSheet from '../components/ConfirmSheet';
import IconRow from '../components/IconRow';
import Screen from '../components/Screen';
import ScreenFooter from '../components/ScreenFooter';
import ScreenHeader from '../components/ScreenHeader';
import ScrollArea from '../components/ScrollArea';
import type { StackScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { deleteAccount } from '../redux/thunks/deletionThunks';

const ITEMS = [
  { name: 'facts', icon: 'heart' },
  { name: 'sessions', icon: 'time' },
  { name: 'progress', icon: 'flame' },
  { name: 'settings', icon: 'settings' },
] as const;

const AccountDeletionScreen: FC<StackScreenProps<'AccountDeletion'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDeleted = useAppSelector(
    state => state.account.deletion === 'completed',
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A failed deletion can also finish by itself, on reconnecting.
  useEffect(() => {
    if (isDeleted) {
      Toast.show({ text1: t('deletion.deleted') });
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }, [isDeleted, navigation, t]);

  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} />
      <ScrollArea>
        <AppText color="secondaryText" style={styles.intro}>
          {t('deletion.intro')}
        </AppText>
        <Card hasRows>
          {ITEMS.map(({ name, icon }) => (
            <IconRow
              key={name}
              icon={icon}
              label={t(`deletion.items.${name}`)}
            />
          ))}
        </Card>
      </ScrollArea>
      <ScreenFooter>
        <Button
          variant="danger"
          label={t('deletion.continue')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScreenFooter>
      <ConfirmSheet
        isOpen={isSheetOpen}
        icon="warning"
        title={t('deletion.confirmTitle')}
        body={t('deletion.confirmBody')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={() => dispatch(deleteAccount())}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  intro: { paddingHorizontal: 4, paddingVertical: 16 },
});

export default AccountDeletionScreen;
