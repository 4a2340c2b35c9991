import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { KeyValueStorage } from "../../src/Services/KeyValueStorage.ts";

/** What differs between the two places where the dev entry runs: a browser tab and an Android development build. */
export type Host = {
  storage: KeyValueStorage;
  /** The `server` query parameter. */
  serverUrl: string | null;
  /** A test drives the browser. */
  isAutomated: boolean;
  /** Calls `listener` with the current state and on every change. */
  watchConnectivity(listener: (isConnected: boolean) => void): void;
  shareText(text: string): Promise<unknown>;
  saveFile(name: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
};

function createBrowserHost(): Host {
  return {
    // Each tab has its own sessionStorage, which makes it a phone of its own.
    storage: {
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async (key) => sessionStorage.removeItem(key),
    },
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
