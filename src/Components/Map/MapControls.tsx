import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "../../Model/geometry.ts";
import { MAX_ZOOM, MIN_ZOOM, type Camera } from "../../Model/Map/camera.ts";
import { createScaleBar } from "../../Model/Map/grid.ts";
import type { Box } from "../../Model/Map/labels.ts";
import { CANVAS_MARGIN } from "../../Model/Map/scene.ts";
import { getMapColors } from "../../Model/Map/mapTheme.ts";
import { radii, spacing, type Theme } from "../../Model/theme.ts";
import { AppText } from "../AppText.tsx";
import { Divider } from "../Card.tsx";
import { IconButton } from "../IconButton.tsx";
import { useStyles } from "../useTheme.ts";

/** From the corner of the view, margins included. The scale bar is at its widest and has large text. */
const SCALE_AREA: Size = { width: 140, height: 50 };
const BUTTON_AREA: Size = { width: 64, height: 170 };

/** The parts of the canvas that the controls of a view of `size` cover. */
export function listControlBoxes(size: Size, bottomInset: number): Box[] {
  const bottom = CANVAS_MARGIN + size.height - bottomInset;
  return [
    { ...SCALE_AREA, x: CANVAS_MARGIN + SCALE_AREA.width / 2, y: bottom - SCALE_AREA.height / 2 },
    { ...BUTTON_AREA, x: CANVAS_MARGIN + size.width - BUTTON_AREA.width / 2, y: bottom - BUTTON_AREA.height / 2 },
  ];
}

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
