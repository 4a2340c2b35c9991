import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Clipboard from "expo-clipboard";
import Constants from "expo-constants";
import * as Device from "expo-device";
import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";
import * as Location from "expo-location";
import * as SecureStore from "expo-secure-store";
import { PermissionsAndroid, Share } from "react-native";
import { deviceControlModule } from "../../../modules/device-agent/src/DeviceControlModule.ts";
import { kioskModule } from "../../../modules/device-agent/src/KioskModule.ts";
import { packagesModule } from "../../../modules/device-agent/src/PackagesModule.ts";
import { pushChannelModule } from "../../../modules/device-agent/src/PushChannelModule.ts";
import { screenSharingModule } from "../../../modules/device-agent/src/ScreenSharingModule.ts";
import { sharedStorageModule } from "../../../modules/device-agent/src/SharedStorageModule.ts";
import { systemScreensModule } from "../../../modules/device-agent/src/SystemScreensModule.ts";
import { timerModule } from "../../../modules/device-agent/src/TimerModule.ts";
import type { Services } from "../Services.ts";
import { androidBackButton } from "./androidBackButton.ts";
import { createAndroidClock } from "./androidClock.ts";
import { androidCryptography } from "./androidCryptography.ts";
import { createAndroidDeviceControl } from "./androidDeviceControl.ts";
import { androidFilePicker } from "./androidFilePicker.ts";
import { androidFileSharing } from "./androidFileSharing.ts";
import { androidFileTransfer } from "./androidFileTransfer.ts";
import { createAndroidKiosk } from "./androidKiosk.ts";
import { createAndroidLocationProvider, type AndroidLocationProvider } from "./androidLocationProvider.ts";
import { androidNetwork } from "./androidNetwork.ts";
import { androidNotifications } from "./androidNotifications.ts";
import { createAndroidPackages } from "./androidPackages.ts";
import { createAndroidPermissions } from "./androidPermissions.ts";
import { type AndroidPushChannel, createAndroidPushChannel } from "./androidPushChannel.ts";
import { androidScanner } from "./androidScanner.tsx";
import { createAndroidScreenSharing } from "./androidScreenSharing.ts";
import { createAndroidSharedStorage } from "./androidSharedStorage.ts";

export type AndroidServices = Services & { locationProvider: AndroidLocationProvider; pushChannel: AndroidPushChannel };

/** Starts nothing and asks for no permission, so it is safe on a phone that only runs the console. */
export function createAndroidServices(): AndroidServices {
  const deviceControl = createAndroidDeviceControl(deviceControlModule, {
    deviceName: Device.deviceName,
    manufacturer: Device.manufacturer,
    modelName: Device.modelName,
    isTablet: Device.deviceType === Device.DeviceType.TABLET,
  });

  return {
    appVersion: Constants.expoConfig?.version ?? "",
    backButton: androidBackButton,
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      async writeText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
    clock: createAndroidClock(timerModule),
    cryptography: androidCryptography,
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? "",
    deviceControl,
    filePicker: androidFilePicker,
    fileSharing: androidFileSharing,
    fileTransfer: androidFileTransfer,
    haptics: {
      signalSuccess: () => void performAndroidHapticsAsync(AndroidHaptics.Confirm),
      signalSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    },
    kiosk: createAndroidKiosk(kioskModule),
    locationProvider: createAndroidLocationProvider(Location),
    network: androidNetwork,
    notifications: androidNotifications,
    packages: createAndroidPackages(packagesModule),
    permissions: createAndroidPermissions(systemScreensModule, PermissionsAndroid, deviceControl),
    pushChannel: createAndroidPushChannel(pushChannelModule),
    scanner: androidScanner,
    screenSharing: createAndroidScreenSharing(screenSharingModule),
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key),
      setItem: (key, value) => SecureStore.setItemAsync(key, value),
      removeItem: (key) => SecureStore.deleteItemAsync(key),
    },
    sharedStorage: createAndroidSharedStorage(sharedStorageModule),
    storage: AsyncStorage,
    textSharing: {
      async shareText(text) {
        await Share.share({ message: text });
      },
    },
  };
}
