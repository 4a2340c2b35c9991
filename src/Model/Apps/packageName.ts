import { constraints } from "../../Api/constraints.ts";

const LIMITS = constraints.CatalogAppInput.packageName;
const PACKAGE_NAME_PATTERN = new RegExp(LIMITS.pattern);

export function isPackageName(text: string): boolean {
  return text.length <= LIMITS.maxLength && PACKAGE_NAME_PATTERN.test(text);
}
