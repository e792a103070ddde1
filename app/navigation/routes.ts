import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Jobs: undefined;
  Map: { jobId: string } | undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  JobDetail: { jobId: string };
  Checklist: { jobId: string };

  JobEditor: { jobId?: string; customerId?: string } | undefined;

  PhotoCapture: { jobId: string };
  PhotoGrid: { jobId: string };
  PhotoViewer: { jobId: string; mediaId: string };

  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerEditor: { customerId: string } | undefined;

  Templates: undefined;

  Workload: undefined;

  CustomerImport: undefined;
  DataExport: undefined;

  Members: undefined;
  OrganizationSettings: undefined;
  DesktopLink: undefined;

  SyncStatus: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  RecoveryCode: undefined;
  DeleteAccount: undefined;

  OrganizationPicker: undefined;
  CreateOrganization: undefined;
  AcceptInvite: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
    interface RootParamList extends StackParamList {}
  }
}
