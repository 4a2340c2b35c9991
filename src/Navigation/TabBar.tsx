import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../Components/AppText.tsx";
import { Icon } from "../Components/Icon.tsx";
import { Touchable } from "../Components/Touchable.tsx";
import { useStyles } from "../Components/useTheme.ts";
import type { IconName } from "../Model/iconName.ts";
import { radii, spacing, type Theme } from "../Model/theme.ts";

export function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, size }) => <Icon name={icon} size={size} color={focused ? "primary" : undefined} />,
  };
}

/** Material 3's navigation bar. A tab's label is its route name. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles(createStyles);
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {state.routes.map((route, index) => {
        const isFocused = index === state.index;
        const selectTab = () => {
          // A list scrolls to its top on this event.
          const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isFocused && styles.activeIndicator]}>
              {descriptors[route.key]?.options.tabBarIcon?.({ focused: isFocused, size: 22, color: "" })}
            </View>
            <AppText variant="caption" color={isFocused ? "primary" : "onSurfaceVariant"} numberOfLines={1} compact>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      borderTopWidth: 1,
      borderTopColor: theme.outlineVariant,
      backgroundColor: theme.surface,
    },
    tab: { flex: 1, alignItems: "center", gap: 3, paddingTop: 10, paddingBottom: spacing.sm },
    indicator: {
      width: 58,
      height: 30,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.pill,
      // Android drops the corner radius of a view that gains a background later, unless it clips.
      overflow: "hidden",
    },
    activeIndicator: { backgroundColor: theme.primaryContainer },
  });
