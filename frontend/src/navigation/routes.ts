import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SectionIdentity } from '@/features/records/types/records.types';
import type { AboutTopic } from '@/features/settings/utils/about-topics';

export type TabParams = {
  Drive: undefined;
  Sections: undefined;
  Settings: { hasDeletedRecords: boolean } | undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SectionDetail: SectionIdentity;
  Vehicle: undefined;
  About: { topic: AboutTopic };
  Hud: undefined;
  Purchase: undefined;
  Pause: undefined;
  DeleteNote: SectionIdentity;
  DeleteRecords: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
