import { constraints } from "../../Api/constraints.ts";
import type { Schemas } from "../../Api/types.ts";
import { formatNumber } from "../Text/formatText.ts";
import { isPackageName } from "./packageName.ts";
import { normalizeTypedText } from "../Text/typedText.ts";
import { validateLength } from "../Text/validateName.ts";

type ConfigEntry = Schemas["ConfigEntry"];

const { label: LABEL, versionCode: VERSION_CODE } = constraints.CatalogAppInput;
const { key: CONFIG_KEY, value: CONFIG_VALUE } = constraints.ConfigEntry;

export const MAX_CONFIG_ENTRIES = constraints.CatalogAppInput.managedConfig.maxItems;

export type CatalogAppValues = {
  label: string;
  packageName: string;
  versionCode: string;
  managedConfig: ConfigEntry[];
};

/** Accepts a package name, or a store link such as "https://play.google.com/store/apps/details?id=com.example.app". */
export function parsePackageName(text: string): string {
  const normalizedText = normalizeTypedText(text).trim();
  return /[?&]id=([^&#\s]+)/.exec(normalizedText)?.[1] ?? normalizedText;
}

/** `apkPackageName` is the package of the chosen installer file, if there is one. */
export function validatePackageName(text: string, apkPackageName?: string): string | null {
  const packageName = parsePackageName(text);
  if (apkPackageName !== undefined) {
    return packageName === apkPackageName ? null : `This doesn’t match the installer file, which is ${apkPackageName}.`;
  }
  return isPackageName(packageName)
    ? null
    : "Paste the app’s Google Play link, or type a package name such as com.example.app.";
}

export function validateAppLabel(text: string): string | null {
  if (text.trim() === "") return "Enter the app’s name.";
  return validateLength(text.trim(), LABEL);
}

/** Ignores spaces and thousands separators. Returns NaN for anything but a whole number. */
export function parseVersionCode(text: string): number {
  const digits = normalizeTypedText(text).replace(/\s|,(?=\d{3})/g, "");
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** `replacedVersionCode` is the catalog's version code, which a new installer file must exceed. */
export function validateVersionCode(text: string, replacedVersionCode?: number): string | null {
  const versionCode = parseVersionCode(text);
  if (Number.isNaN(versionCode)) return "Enter a whole number such as 42, not a version name such as 4.2.";
  if (versionCode < VERSION_CODE.minimum || versionCode > VERSION_CODE.maximum) {
    return `Enter a number from ${VERSION_CODE.minimum} to ${formatNumber(VERSION_CODE.maximum)}.`;
  }
  const isOutdated = replacedVersionCode !== undefined && versionCode <= replacedVersionCode;
  return isOutdated ? `A newer version needs a code above ${replacedVersionCode}, the one in the catalog.` : null;
}

export function validateConfigKey(text: string, otherEntries: readonly ConfigEntry[]): string | null {
  const key = text.trim();
  if (key === "") return "Enter a key.";
  if (otherEntries.some((entry) => entry.key === key)) return "Another setting has this key.";
  return validateLength(key, CONFIG_KEY);
}

export function validateConfigValue(text: string): string | null {
  return validateLength(text, CONFIG_VALUE);
}

export function isSameConfig(first: readonly ConfigEntry[], second: readonly ConfigEntry[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ key, value }, index) => key === second[index]?.key && value === second[index].value)
  );
}

export function toCatalogAppValues(app?: Schemas["CatalogApp"]): CatalogAppValues {
  if (!app) return { label: "", packageName: "", versionCode: "1", managedConfig: [] };
  const { label, packageName, versionCode, managedConfig } = app;
  return { label, packageName, versionCode: String(versionCode), managedConfig };
}

export function toCatalogAppInput(values: CatalogAppValues, fileId?: string): Schemas["CatalogAppInput"] {
  return {
    label: values.label.trim(),
    packageName: parsePackageName(values.packageName),
    versionCode: parseVersionCode(values.versionCode),
    managedConfig: values.managedConfig,
    fileId: fileId ?? null,
  };
}

/** Holds only the fields that differ from `app`, so that saving keeps what someone else has changed meanwhile. */
export function toCatalogAppUpdate(
  app: Schemas["CatalogApp"],
  values: CatalogAppValues,
  fileId?: string,
): Schemas["CatalogAppUpdate"] {
  const { label, versionCode } = toCatalogAppInput(values);
  return {
    ...(label !== app.label && { label }),
    ...(versionCode !== app.versionCode && { versionCode }),
    ...(!isSameConfig(values.managedConfig, app.managedConfig) && { managedConfig: values.managedConfig }),
    ...(fileId !== undefined && { fileId }),
  };
}
