import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useEffect, useMemo, useState, type FC } from 'react';
import {
  ColorSchemeContext,
  PALETTES,
  type ColorScheme,
} from '../context/theme';
import { useAppSelector } from '../redux/hooks';
import { selectSessionScreen } from '../redux/selectors';
import AccountDeletionScreen from '../screens/AccountDeletionScreen';
import EditFactScreen from '../screens/EditFactScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import SessionDetailScreen from '../screens/SessionDetailScreen';
import SessionScreen from '../screens/SessionScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SummaryScreen from '../screens/SummaryScreen';
import MainTabs from './MainTabs';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

function buildNavigationTheme(scheme: ColorScheme): Theme {
  const { page, card, text, border, accent, danger } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      background: page,
      card,
      text,
      border,
      primary: accent,
      notification: danger,
    },
  };
}

const RootStack: FC = () => {
  const scheme = useContext(ColorSchemeContext);
  const theme = useMemo(() => buildNavigationTheme(scheme), [scheme]);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  const sessionScreen = useAppSelector(selectSessionScreen);
  const isReduceMotionEnabled = useAppSelector(
    state => state.device.isReduceMotionEnabled,
  );

  // The engine decides when a session starts and ends, so these two routes follow its state.
  useEffect(() => {
    if (!isReady || !sessionScreen) {
      return;
    }
    const routeName = navigationRef.getCurrentRoute()?.name;
    const isSessionRoute = routeName === 'Session' || routeName === 'Summary';
    navigationRef.dispatch(
      isSessionRoute
        ? StackActions.replace(sessionScreen)
        : StackActions.push(sessionScreen),
    );
  }, [isReady, navigationRef, sessionScreen]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen
          name="Session"
          component={SessionScreen}
          options={{
            animation: isReduceMotionEnabled ? 'fade' : 'slide_from_bottom',
            gestureEnabled: false,
          }}
        />
        <Stack.Screen
          name="Summary"
          component={SummaryScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="EditFact" component={EditFactScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen
          name="AccountDeletion"
          component={AccountDeletionScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
