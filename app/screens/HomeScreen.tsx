import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import LastTopicCard from '../components/home/LastTopicCard';
import ProgressCard from '../components/home/ProgressCard';
import StartPanel from '../components/home/StartPanel';
import IconButton from '../components/IconButton';
import Orb from '../components/Orb';
import OrbStage from '../components/OrbStage';
import Screen from '../components/Screen';
import ScrollArea from '../components/ScrollArea';
import { useRefreshOnFocus } from '../hooks/useRefreshOnFocus';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectUser } from '../redux/selectors';
import { refreshUser } from '../redux/thunks/accountThunks';

const HomeScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const level = useAppSelector(state => selectUser(state)?.level ?? 'beginner');
  const dayPeriod = useAppSelector(state => state.device.dayPeriod);
  useRefreshOnFocus(() => dispatch(refreshUser()));

  return (
    <Screen isTab>
      <ScrollArea contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View style={styles.brand}>
            <AppText role="heading" variant="title">
              {t('common.doran')}
            </AppText>
            <Badge testID="level-badge" text={t(`levels.${level}`)} />
          </View>
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <ProgressCard />
        <OrbStage
          isOrbOptional
          maxOrbSize={212}
          renderOrb={size => <Orb size={size} />}
        >
          <AppText variant="heading" isCentered>
            {t(`home.greeting.${dayPeriod}`)}
          </AppText>
          <AppText variant="detail" color="secondaryText" isCentered>
            {t('home.hint')}
          </AppText>
        </OrbStage>
        <LastTopicCard />
      </ScrollArea>
      <StartPanel />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 8, paddingTop: 12, paddingBottom: 4 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  brand: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
});

export default HomeScreen;
