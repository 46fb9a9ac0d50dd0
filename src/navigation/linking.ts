import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from './types';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['inkpass://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: {
        screens: { Files: 'files', Activity: 'activity', Settings: 'settings' },
      },
      NewFile: 'new',
      FileDetail: 'files/:fileId',
      AddVersion: 'files/:fileId/add-version',
      Compare: 'files/:fileId/compare',
      VerifyFile: 'files/:fileId/verify',
      Viewer: {
        path: 'files/:fileId/versions/:versionId',
        parse: { pageIndex: Number },
      },
      FixCheck: 'files/:fileId/versions/:versionId/fix-check',
      SignOff: 'files/:fileId/versions/:versionId/sign-off',
      Plan: 'plan',
    },
  },
};
