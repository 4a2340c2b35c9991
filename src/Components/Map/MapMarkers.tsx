import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { formatCount, formatNumber } from "../../Model/Text/formatText.ts";
import type { Coordinate } from "../../Model/Location/geodesy.ts";
import type { Size } from "../../Model/geometry.ts";
import { findNearestCopy, projectCoordinate, toScreenPoint, type Camera } from "../../Model/Map/camera.ts";
import type { Cluster, Pin } from "../../Model/Map/markers.ts";
import { getMapColors } from "../../Model/Map/mapTheme.ts";
import { radii, TOUCH_TARGET_SIZE, type Theme } from "../../Model/theme.ts";
import { AppText } from "../AppText.tsx";
import { Icon } from "../Icon.tsx";
import { Touchable } from "../Touchable.tsx";
import { useStyles, useTheme } from "../useTheme.ts";

const ANCHOR_SIZE = 56;

type AnchorProps = {
  coordinate: Coordinate;
  liveCamera: SharedValue<Camera>;
  size: Size;
  /** False lets touches through to the map. */
  isInteractive: boolean;
  /** For a marker that is only context for another. */
  isDimmed?: boolean;
  children: ReactNode;
};

/** Keeps its children centred on `coordinate`, at a constant size, from the UI thread. */
export function MapAnchor({ coordinate, liveCamera, size, isInteractive, isDimmed, children }: AnchorProps): ReactNode {
  const styles = useStyles(createStyles);
  const worldPoint = projectCoordinate(coordinate);
  const animatedStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const { x, y } = toScreenPoint(findNearestCopy(worldPoint, camera), { camera, size });
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      aria-hidden={!isInteractive}
      style={[styles.anchor, !isInteractive && styles.passive, isDimmed && styles.dimmed, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

type PinProps = { pin: Pin; isSelected: boolean; onPress: () => void };

export function PinMarker({ pin, isSelected, onPress }: PinProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={`${pin.name}, ${pin.statusText}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pin, isSelected && styles.selectedPin, { backgroundColor: theme[pin.tone] }]}>
        <Icon name={pin.icon} size={isSelected ? 22 : 17} color="surface" />
      </View>
    </Touchable>
  );
}

export function ClusterMarker({ cluster, onPress }: { cluster: Cluster; onPress: () => void }): ReactNode {
  const styles = useStyles(createStyles);
  const { pinCount, errorCount } = cluster;
  const label = formatCount(pinCount, "device") + (errorCount > 0 ? `, ${formatNumber(errorCount)} non-compliant` : "");
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View>
        <View style={[styles.pin, styles.cluster]}>
          <AppText variant="label" color="onPrimary" allowFontScaling={false} style={styles.count}>
            {pinCount < 1000 ? pinCount : `${Math.floor(pinCount / 100) / 10}k`}
          </AppText>
        </View>
        {errorCount > 0 && <View style={styles.errorBadge} />}
      </View>
    </Touchable>
  );
}

/** Marks a geofence's centre, or one point of a track. */
export function PointMarker({ isOnTrack }: { isOnTrack: boolean }): ReactNode {
  const styles = useStyles(createStyles);
  return <View style={[styles.point, isOnTrack && styles.trackPoint]} />;
}

const createStyles = (theme: Theme) => {
  const { markerOutline, zone } = getMapColors(theme);
  const outline = { borderRadius: radii.pill, borderWidth: 2, borderColor: markerOutline };
  const centred = { alignItems: "center", justifyContent: "center" } as const;
  return StyleSheet.create({
    anchor: {
      ...centred,
      position: "absolute",
      top: -ANCHOR_SIZE / 2,
      left: -ANCHOR_SIZE / 2,
      width: ANCHOR_SIZE,
      height: ANCHOR_SIZE,
      pointerEvents: "box-none",
    },
    dimmed: { opacity: 0.4 },
    passive: { pointerEvents: "none" },
    target: { ...centred, width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderRadius: radii.card },
    pin: { ...centred, ...outline, width: 32, height: 32, boxShadow: `0 1px 3px ${theme.shadow}` },
    selectedPin: { width: 42, height: 42, borderWidth: 3 },
    cluster: { width: 40, height: 40, backgroundColor: theme.primary },
    count: { fontWeight: "700" },
    errorBadge: {
      ...outline,
      position: "absolute",
      top: -1,
      right: -1,
      width: 14,
      height: 14,
      backgroundColor: theme.error,
    },
    point: {
      ...outline,
      width: 18,
      height: 18,
      borderWidth: 3,
      backgroundColor: zone,
      boxShadow: `0 1px 3px ${theme.shadow}`,
    },
    trackPoint: { backgroundColor: theme.primary },
  });
};
