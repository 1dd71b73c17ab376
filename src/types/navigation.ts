import type { StackScreenProps } from '@react-navigation/stack';

export type RootStackParamList = {
  Welcome: undefined;
  SignInCode: { email: string };
  SignInPassword: { email: string };

  History: undefined;
  /** `clientId` preselects a client; `sourceReportId` copies that report's type and zone names. */
  ReportSetup: { clientId?: string; sourceReportId?: string } | undefined;
  DraftDetails: { reportId: string };
  ZonesEditor: { reportId: string };
  ZoneCapture: { reportId: string; zoneId: string };
  Camera: { reportId: string; zoneId: string };
  Review: { reportId: string };
  Signature: { reportId: string; signer: 'client' | 'author' };
  ReportDetail: { reportId: string };
  /** `isEarlier` shows the photos of a draft's linked report instead of its own. */
  PhotoViewer: { reportId: string; photoId: string; isEarlier?: boolean };
  PdfViewer: { reportId: string };

  Clients: undefined;
  ClientDetail: { clientId: string };
  ClientForm: { clientId?: string } | undefined;

  /** `reason` is set when another screen needs a purchase to continue. */
  Plans: { reason: 'insufficient_credits' | 'team_plan_required' } | undefined;
  Team: undefined;

  Settings: undefined;
  ProfileSettings: undefined;
  PasswordSettings: undefined;
  CompanySettings: undefined;
  ExtraAddresses: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()`; declaration merging requires an interface.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
