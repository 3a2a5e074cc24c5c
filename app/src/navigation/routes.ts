import type { HolderKind } from '@fleet/core/contract/holders';
import type { Permission } from '@fleet/core/permissions';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

export type TabParams = {
  Dashboard: undefined;
  Documents: undefined;
  Fleet: { kind?: HolderKind; filter?: 'attention' | 'missing' | 'archived' } | undefined;
  Reminders: undefined;
  Admin: undefined;
};

/** The screens that areas open one another with. An area adds those that are its own affair in its `screens.ts`. */
export interface StackScreens {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DocumentPage: { id: string };
  DocumentForm: { id?: string; vehicleId?: string; driverId?: string; typeId?: string } | undefined;
  RenewalForm: { id: string };
  HolderPage: { kind: HolderKind; id: string };
  HolderForm: { kind: HolderKind; id?: string };
  FileViewer: { fileId: string };
  ReminderForm: { documentId?: string; reminderId?: string } | undefined;
  ShareForm: { documentId: string };
  Settings: undefined;
  Catalogue: undefined;
  OrganisationSettings: undefined;
  Devices: undefined;
  EmailLog: undefined;
  SignIn: undefined;
}

export type StackParams = { [Name in keyof StackScreens]: StackScreens[Name] };
export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

/** An area's screens, each with its address on the web and the permissions without which it is refused. */
export type ScreenTable = {
  [Name in keyof StackParams]?: {
    component: ComponentType<ScreenProps<Name>>;
    path: string;
    needs?: Permission[];
  };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
