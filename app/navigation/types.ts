import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MemoryFact } from '../../contract/fact';
import type { HistoryEntry } from '../types/history';

export type TabParamList = {
  Home: undefined;
  Memory: undefined;
  History: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Session: undefined;
  Summary: undefined;
  /** A copy, so that a refresh of the list cannot change the field under the learner. */
  EditFact: { fact: MemoryFact };
  SessionDetail: { entry: HistoryEntry };
  Settings: undefined;
  Privacy: undefined;
  AccountDeletion: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
