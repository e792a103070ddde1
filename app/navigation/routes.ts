import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { NoteKind } from '../../domain/types';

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
  JobNotes: { jobId: string; kind: NoteKind };
  ReportEditor: { jobId: string };
  TextCustomer: { jobId: string; customerId: string };

  JobEditor: { jobId?: string; customerId?: string } | undefined;

  PhotoCapture: { jobId: string };
  PhotoGrid: { jobId: string };
  PhotoViewer: { jobId: string; mediaId: string };

  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerEditor: { customerId: string } | undefined;

  Templates: undefined;
  TemplateEditor: { templateId?: string };

  Workload: undefined;
  /** A null `userId` is Unassigned. `day` is the start of a local day, in epoch milliseconds. */
  WorkloadJobs: { userId: string | null; day?: number };

  CustomerImport: undefined;
  DataExport: undefined;

  Members: undefined;
  OrganizationSettings: undefined;
  DesktopLink: undefined;
  NewApiToken: undefined;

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
