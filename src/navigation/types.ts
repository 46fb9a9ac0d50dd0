import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Files: undefined;
  Activity: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewFile: undefined;
  AddVersion: { fileId: string };
  FileDetail: { fileId: string };
  Viewer: {
    fileId: string;
    versionId: string;
    pageIndex?: number;
    threadId?: string;
  };
  Compare: { fileId: string; versionAId?: string; versionBId?: string };
  FixCheck: { fileId: string; versionId: string };
  SignOff: { fileId: string; versionId: string };
  VerifyFile: { fileId: string };
  Plan: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
