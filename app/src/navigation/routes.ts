import type { Contact, Medication, RecordKind, VitalChart } from '@cleartide/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Records: { kind?: RecordKind; chart?: VitalChart } | undefined;
  Care: undefined;
  Consult: undefined;
  Articles: undefined;
  Me: undefined;
};

/** Without an id, the form creates a record. */
type EntryParams = { id: string } | undefined;

export type StackParams = {
  SignIn: undefined;
  SignInCode: Contact;

  Role: undefined;
  ProfileSetup: undefined;
  LinkPatient: undefined;

  Tabs: NavigatorScreenParams<TabParams>;
  VitalsEntry: EntryParams;
  ExchangeEntry: EntryParams;
  LabEntry: EntryParams;
  RecordDetail: { kind: RecordKind; id: string };
  Alerts: { alertId?: string } | undefined;
  CareRecord: { id: string };
  DrugInfo: Medication;
  Article: { id: string };
  EditProfile: undefined;
  Family: undefined;
  Notifications: undefined;
  Units: undefined;
  Report: undefined;
  YourData: undefined;
  Unsent: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

// This is how React Navigation types `useNavigation`.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
