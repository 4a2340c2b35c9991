import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CatalogApp } from "../Api/catalog.ts";
import type { Geofence } from "../Api/geofences.ts";
import type { PolicyDetail, PolicyInput, PolicyVersion } from "../Api/policies.ts";
import type { SignInTarget } from "../Api/signIn.ts";
import type { Schemas } from "../Api/types.ts";
import type { CatalogAppValues } from "../Model/Apps/catalogAppForm.ts";
import type { GeofenceFormValues } from "../Model/Location/geofenceForm.ts";
import type { LocalFile } from "../Services/FilePicker.ts";

export type RootStackParams = {
  ModeChoice: undefined;
  SignIn: undefined;
  SignInCode: SignInTarget;
  Console: undefined;
  Agent: undefined;
};

export type ConsoleTabParams = {
  Devices: undefined;
  Policies: undefined;
  Apps: undefined;
  Map: undefined;
  Settings: undefined;
};

/** `base` is the saved version that the draft started from. */
export type RestoredPolicyDraft = { base: PolicyDetail; values: PolicyInput };

/** An editor's `restoredDraft` holds the edits that an expired sign-in interrupted. */
export type ConsoleStackParams = {
  Tabs: NavigatorScreenParams<ConsoleTabParams> | undefined;
  DeviceDetail: { deviceId: string };
  CommandHistory: { deviceId: string };
  Files: { deviceId: string };
  DeviceApps: { deviceId: string };
  InstallApp: { deviceId: string };
  AppConfig: {
    deviceId: string;
    packageName: string;
    label: string;
    entries: Schemas["ConfigEntry"][];
    restoredDraft?: Schemas["ConfigEntry"][];
  };
  CatalogAppEditor: {
    app?: CatalogApp;
    file?: LocalFile;
    restoredDraft?: { values: CatalogAppValues; wasFileRead: boolean };
  };
  NewPolicy: { values: PolicyInput; isFromDeletedPolicy?: boolean } | undefined;
  PolicyEditor: { policyId: string; versionToLoad?: PolicyVersion; restoredDraft?: RestoredPolicyDraft };
  PolicyHistory: { policyId: string; hasDraft: boolean };
  PolicyRollout: { policyId: string };
  Groups: undefined;
  AuditLog: { device: { id: string; name: string } } | undefined;
  Admins: undefined;
  DeviceLocation: { deviceId: string };
  Geofences: undefined;
  GeofenceEditor: { geofence?: Geofence; restoredDraft?: GeofenceFormValues };
  RemoteSession: { sessionId: string; deviceId: string; deviceName: string };
  EnrollDevice: undefined;
  EnrollmentToken: { tokenId: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

export type ConsoleScreenProps<Name extends keyof ConsoleStackParams> = NativeStackScreenProps<
  ConsoleStackParams,
  Name
>;

export type ConsoleTabProps<Name extends keyof ConsoleTabParams> = CompositeScreenProps<
  BottomTabScreenProps<ConsoleTabParams, Name>,
  ConsoleScreenProps<"Tabs">
>;

/** The type argument of `useNavigation` in a component below a console screen. */
export type ConsoleNavigation = NativeStackNavigationProp<ConsoleStackParams>;
