import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_ZOOM, MIN_ZOOM, type Camera } from "../../Model/Map/camera.ts";
import { createScaleBar } from "../../Model/Map/grid.ts";
import { getMapColors } from "../../Model/mapTheme.ts";
import { radii, spacing, type Theme } from "../../Model/theme.ts";
import { AppText } from "../AppText.tsx";
import { Divider } from "../Card.tsx";
import { IconButton } from "../IconButton.tsx";
import { useStyles } from "../useTheme.ts";

type Props = {
  camera: Camera;
  bottomInset: number;
  fitLabel: string;
  /** Absent when there is nothing to fit. */
  onFit?: () => void;
  onZoom: (zoomChange: number) => void;
};

export function MapControls({ camera, bottomInset, fitLabel, onFit, onZoom }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const scaleBar = createScaleBar(camera);
  return (
    <View style={[styles.controls, { bottom: bottomInset + spacing.md }]}>
      <View accessible role="img" aria-label={`Scale bar, ${scaleBar.text}`} style={styles.scale}>
        <AppText variant="caption">{scaleBar.text}</AppText>
        <View style={[styles.scaleBar, { width: scaleBar.width }]} />
      </View>
      <View style={styles.buttons}>
        {onFit && (
          <View style={styles.group}>
            <IconButton icon="fit-to-screen-outline" color="onSurface" label={fitLabel} onPress={onFit} />
          </View>
        )}
        <View style={styles.group}>
          <IconButton
            icon="plus"
            color="onSurface"
            label="Zoom in"
            disabled={camera.zoom >= MAX_ZOOM}
            onPress={() => onZoom(1)}
          />
          <Divider />
          <IconButton
            icon="minus"
            color="onSurface"
            label="Zoom out"
            disabled={camera.zoom <= MIN_ZOOM}
            onPress={() => onZoom(-1)}
          />
        </View>
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    controls: {
      position: "absolute",
      left: spacing.md,
      right: spacing.md,
      flexDirection: "row",
      alignItems: "flex-end",
      justifyContent: "space-between",
      pointerEvents: "box-none",
    },
    scale: {
      paddingHorizontal: spacing.sm,
      paddingTop: 2,
      paddingBottom: 6,
      borderRadius: radii.chip,
      backgroundColor: getMapColors(theme).labelHalo,
      pointerEvents: "none",
    },
    scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: theme.onSurface },
    buttons: { gap: spacing.sm },
    group: {
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: getMapColors(theme).controlOutline,
      backgroundColor: theme.surface,
      boxShadow: `0 1px 4px ${theme.shadow}`,
    },
  });
