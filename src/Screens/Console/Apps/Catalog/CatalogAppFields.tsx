import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import type { CatalogApp } from "../../../../Api/catalog.ts";
import type { Schemas } from "../../../../Api/types.ts";
import { FormTextField } from "../../../../Components/FormTextField.tsx";
import { Section } from "../../../../Components/Section.tsx";
import {
  validateAppLabel,
  validatePackageName,
  validateVersionCode,
  type CatalogAppValues,
} from "../../../../Model/Apps/catalogAppForm.ts";
import { spacing } from "../../../../Model/theme.ts";

type Props = {
  control: Control<CatalogAppValues>;
  /** Undefined for a new app. */
  app: CatalogApp | undefined;
  /** What was read from the file that is about to be saved. */
  apk: Schemas["ApkDetails"] | undefined;
  isStoreApp: boolean;
};

export function CatalogAppFields({ control, app, apk, isStoreApp }: Props): ReactNode {
  return (
    <Section title="Details" padded>
      <View style={styles.fields}>
        <FormTextField control={control} name="label" validate={validateAppLabel} label="Name" autoCapitalize="words" />
        {!app && (
          <FormTextField
            control={control}
            name="packageName"
            validate={(text) => validatePackageName(text, apk?.packageName)}
            label={isStoreApp ? "Link or package name" : "Package name"}
            helper={isStoreApp ? "For the link, open the app in Google Play and choose Share." : undefined}
            autoCapitalize="none"
            autoCorrect={false}
            inputMode="url"
          />
        )}
        <FormTextField
          control={control}
          name="versionCode"
          validate={(text) => validateVersionCode(text, apk && app?.versionCode)}
          label="Version code"
          helper={
            isStoreApp
              ? "Devices with a lower code show an update. Keep 1 to accept any version."
              : "Devices with a lower code show an update."
          }
          inputMode="numeric"
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
