import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useOverwriteToast } from '../../hooks/useOverwriteToast';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveOrgId, selectIsManager } from '../../store/selectors';
import { AcceptInviteScreen } from '../auth/AcceptInviteScreen';
import { CreateOrganizationScreen } from '../auth/CreateOrganizationScreen';
import { OrganizationPickerScreen } from '../auth/OrganizationPickerScreen';
import { CustomerDetailScreen } from '../customers/CustomerDetailScreen';
import { CustomerEditorScreen } from '../customers/CustomerEditorScreen';
import { CustomersScreen } from '../customers/CustomersScreen';
import { ChecklistScreen } from '../jobs/ChecklistScreen';
import { JobDetailScreen } from '../jobs/JobDetailScreen';
import { JobEditorScreen } from '../jobs/JobEditorScreen';
import { JobNotesScreen } from '../jobs/JobNotesScreen';
import { PhotoCaptureScreen } from '../jobs/PhotoCaptureScreen';
import { PhotoGridScreen } from '../jobs/PhotoGridScreen';
import { PhotoViewerScreen } from '../jobs/PhotoViewerScreen';
import { ReportEditorScreen } from '../jobs/ReportEditorScreen';
import { TextCustomerScreen } from '../jobs/TextCustomerScreen';
import { ChangePasswordScreen } from '../settings/ChangePasswordScreen';
import { CustomerImportScreen } from '../settings/CustomerImportScreen';
import { DataExportScreen } from '../settings/DataExportScreen';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { DesktopLinkScreen } from '../settings/DesktopLinkScreen';
import { MembersScreen } from '../settings/MembersScreen';
import { NewApiTokenScreen } from '../settings/NewApiTokenScreen';
import { OrganizationSettingsScreen } from '../settings/OrganizationSettingsScreen';
import { ProfileScreen } from '../settings/ProfileScreen';
import { RecoveryCodeScreen } from '../settings/RecoveryCodeScreen';
import { SyncStatusScreen } from '../settings/SyncStatusScreen';
import { TemplateEditorScreen } from '../settings/TemplateEditorScreen';
import { TemplatesScreen } from '../settings/TemplatesScreen';
import { WorkloadJobsScreen } from '../settings/WorkloadJobsScreen';
import { WorkloadScreen } from '../settings/WorkloadScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** Opens on its first available route. No route is a native modal, which would cover sheets and toasts. */
export function StackNavigator() {
  const hasActiveOrganization = useAppSelector(selectActiveOrgId) !== null;
  const isManager = useAppSelector(selectIsManager);
  useOverwriteToast();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasActiveOrganization && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* Job work */}
          <Stack.Screen name="JobDetail" component={JobDetailScreen} />
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="JobNotes" component={JobNotesScreen} />
          <Stack.Screen name="TextCustomer" component={TextCustomerScreen} />
          {/* Photos */}
          <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
          <Stack.Screen name="PhotoGrid" component={PhotoGridScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          {/* Customers */}
          <Stack.Screen name="Customers" component={CustomersScreen} />
          <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
          {/* Managers' editors hold typed text, so a demotion leaves them open with a DemotionBanner. */}
          <Stack.Screen name="JobEditor" component={JobEditorScreen} />
          <Stack.Screen name="CustomerEditor" component={CustomerEditorScreen} />
          <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
          <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
          <Stack.Screen name="OrganizationSettings" component={OrganizationSettingsScreen} />
          {/* A demotion removes the other manager routes, which closes any that is open. */}
          {isManager && (
            <Stack.Group>
              <Stack.Screen name="Workload" component={WorkloadScreen} />
              <Stack.Screen name="WorkloadJobs" component={WorkloadJobsScreen} />
              <Stack.Screen name="Members" component={MembersScreen} />
              <Stack.Screen name="Templates" component={TemplatesScreen} />
              <Stack.Screen name="CustomerImport" component={CustomerImportScreen} />
              <Stack.Screen name="DataExport" component={DataExportScreen} />
              <Stack.Screen name="DesktopLink" component={DesktopLinkScreen} />
              <Stack.Screen name="NewApiToken" component={NewApiTokenScreen} />
            </Stack.Group>
          )}
        </Stack.Group>
      )}
      {/* These routes work with or without an active organization. */}
      <Stack.Screen name="OrganizationPicker" component={OrganizationPickerScreen} />
      <Stack.Screen name="CreateOrganization" component={CreateOrganizationScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
