import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Permission } from "../../Services/Permissions.ts";

export type AgentStackParams = {
  Provisioning: undefined;
  Enroll: undefined;
  Scan: undefined;
  TypeToken: undefined;
  PermissionSteps: undefined;
  Home: undefined;
  Grant: { permission: Permission };
  Policy: undefined;
  Activity: undefined;
  Kiosk: undefined;
  Released: undefined;
};

export type AgentScreenProps<Name extends keyof AgentStackParams> = NativeStackScreenProps<AgentStackParams, Name>;
