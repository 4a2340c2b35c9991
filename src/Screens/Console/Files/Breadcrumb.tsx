import { Fragment, useRef, type ComponentRef, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { Icon } from "../../../Components/Icon.tsx";
import { Touchable } from "../../../Components/Touchable.tsx";
import { splitPath } from "../../../Model/Files/storagePath.ts";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../../Model/theme.ts";

const ROOT_NAME = "Storage";

type Props = { path: string; onOpen: (path: string) => void };

/** Scrolls sideways, and keeps the current directory in view. */
export function Breadcrumb({ path, onOpen }: Props): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const names = splitPath(path);
  const showEnd = () => scrollView.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      fadingEdgeLength={spacing.xl}
      keyboardShouldPersistTaps="handled"
      onLayout={showEnd}
      onContentSizeChange={showEnd}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {[ROOT_NAME, ...names].map((name, depth) => {
        const isCurrent = depth === names.length;
        return (
          <Fragment key={depth}>
            {depth > 0 && <Icon name="chevron-right" size={18} />}
            <Touchable
              role="link"
              label={isCurrent ? `${name}, current folder` : `Go to ${name}`}
              disabled={isCurrent}
              onPress={() => onOpen(names.slice(0, depth).join("/"))}
              style={styles.crumb}
            >
              <AppText
                variant="label"
                color={isCurrent ? "onSurface" : "onSurfaceVariant"}
                numberOfLines={1}
                style={!isCurrent && styles.ancestor}
              >
                {name}
              </AppText>
            </Touchable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs },
  content: { alignItems: "center", paddingHorizontal: spacing.md },
  crumb: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 200,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radii.chip,
  },
  ancestor: { fontWeight: "400" },
});
