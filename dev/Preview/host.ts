import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { androidBackButton } from "../../src/Services/Android/androidBackButton.ts";
import type { BackButton } from "../../src/Services/BackButton.ts";
import type { KeyValueStorage } from "../../src/Services/KeyValueStorage.ts";

/** What differs between the two places where the dev entry runs: a browser tab and an Android development build. */
export type Host = {
  storage: KeyValueStorage;
  backButton: BackButton;
  /** The `server` query parameter. */
  serverUrl: string | null;
  /** A test drives the browser. */
  isAutomated: boolean;
  /** Calls `listener` with the current state and on every change. */
  watchConnectivity(listener: (isConnected: boolean) => void): void;
  shareText(text: string): Promise<unknown>;
  saveFile(name: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
};

/** Escape stands in for Back. As on Android, an open modal takes the key before it reaches the window. */
function createEscapeKeyBackButton(): BackButton {
  const handlers = new Set<() => void>();
  window.addEventListener("keyup", ({ key }) => {
    if (key === "Escape") [...handlers].at(-1)?.();
  });
  return {
    intercept(onPress) {
      handlers.add(onPress);
      return () => void handlers.delete(onPress);
    },
  };
}

function createBrowserHost(): Host {
  return {
    // Each tab has its own sessionStorage, which makes it a phone of its own.
    storage: {
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async (key) => sessionStorage.removeItem(key),
    },
    backButton: createEscapeKeyBackButton(),
    serverUrl: new URLSearchParams(location.search).get("server"),
    isAutomated: navigator.webdriver,
    watchConnectivity(listener) {
      window.addEventListener("online", () => listener(true));
      window.addEventListener("offline", () => listener(false));
      listener(navigator.onLine);
    },
    shareText: async (text) => alert(`Share sheet\n\n${text}`),
    async saveFile(name, content) {
      const href = URL.createObjectURL(new Blob([content]));
      Object.assign(document.createElement("a"), { href, download: name }).click();
    },
  };
}

function createAndroidHost(): Host {
  return {
    storage: AsyncStorage,
    backButton: androidBackButton,
    serverUrl: null,
    isAutomated: false,
    watchConnectivity: (listener) => void NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    shareText: (text) => Share.share({ message: text }),
    async saveFile(name, content) {
      const file = new File(Paths.cache, name);
      await file.write(content);
      await shareAsync(file.uri);
    },
  };
}

export const host = Platform.OS === "web" ? createBrowserHost() : createAndroidHost();
