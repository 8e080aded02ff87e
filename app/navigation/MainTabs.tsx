import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import MemoryScreen from '../screens/MemoryScreen';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

function buildTabOptions(
  title: string,
  icon: 'home' | 'heart' | 'time',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accent' : 'secondaryText'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="caption"
        weight={focused ? 'semiBold' : 'regular'}
        color={focused ? 'accent' : 'secondaryText'}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </AppText>
    ),
  };
}

const MainTabs: FC = () => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions(t('home.title'), 'home')}
      />
      <Tab.Screen
        name="Memory"
        component={MemoryScreen}
        options={buildTabOptions(t('memory.title'), 'heart')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={buildTabOptions(t('history.title'), 'time')}
      />
    </Tab.Navigator>
  );
};

export default MainTabs;
