import { DrawerMenu } from './DrawerMenu';
import { Stack, useScreenOptions } from './stack';
import { usePendingPurchases } from '../hooks/usePendingPurchases';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientFormScreen } from '../screens/clients/ClientFormScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { CameraScreen } from '../screens/reports/CameraScreen';
import { DraftDetailsScreen } from '../screens/reports/DraftDetailsScreen';
import { HistoryScreen } from '../screens/reports/HistoryScreen';
import { PdfViewerScreen } from '../screens/reports/PdfViewerScreen';
import { PhotoViewerScreen } from '../screens/reports/PhotoViewerScreen';
import { ReportDetailScreen } from '../screens/reports/ReportDetailScreen';
import { ReportSetupScreen } from '../screens/reports/ReportSetupScreen';
import { ReviewScreen } from '../screens/reports/ReviewScreen';
import { SignatureScreen } from '../screens/reports/SignatureScreen';
import { ZoneCaptureScreen } from '../screens/reports/ZoneCaptureScreen';
import { ZonesEditorScreen } from '../screens/reports/ZonesEditorScreen';
import { CompanySettingsScreen } from '../screens/settings/CompanySettingsScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { ExtraAddressesScreen } from '../screens/settings/ExtraAddressesScreen';
import { PasswordSettingsScreen } from '../screens/settings/PasswordSettingsScreen';
import { ProfileSettingsScreen } from '../screens/settings/ProfileSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamScreen } from '../screens/team/TeamScreen';

export function SignedInStack() {
  const screenOptions = useScreenOptions();
  const overlayOptions = { ...useScreenOptions('fade'), gestureEnabled: false };
  usePendingPurchases();

  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      layout={({ children, state }) => (
        <>
          {children}
          <DrawerMenu routes={state.routes} />
        </>
      )}>
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="ReportSetup" component={ReportSetupScreen} />
      <Stack.Screen name="DraftDetails" component={DraftDetailsScreen} />
      <Stack.Screen name="ZonesEditor" component={ZonesEditorScreen} />
      <Stack.Screen name="ZoneCapture" component={ZoneCaptureScreen} />
      <Stack.Screen name="Camera" component={CameraScreen} options={overlayOptions} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen
        name="Signature"
        component={SignatureScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={overlayOptions} />
      <Stack.Screen name="PdfViewer" component={PdfViewerScreen} options={overlayOptions} />
      <Stack.Screen name="Clients" component={ClientsScreen} />
      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <Stack.Screen name="ClientForm" component={ClientFormScreen} />
      <Stack.Screen name="Plans" component={PlansScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ProfileSettings" component={ProfileSettingsScreen} />
      <Stack.Screen name="PasswordSettings" component={PasswordSettingsScreen} />
      <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
      <Stack.Screen name="ExtraAddresses" component={ExtraAddressesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
