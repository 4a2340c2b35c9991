import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import Svg, { G, Path, Rect, Text } from "react-native-svg";
import { getCameraTransform, type Camera } from "../../Model/Map/camera.ts";
import { LABEL_FONT_SIZES, type Label } from "../../Model/Map/labels.ts";
import { CANVAS_MARGIN, type Scene } from "../../Model/Map/scene.ts";
import { getMapColors, type MapColors } from "../../Model/Map/mapTheme.ts";
import { useTheme } from "../useTheme.ts";

type Props = { scene: Scene; drawnCamera: Camera; liveCamera: SharedValue<Camera> };

/** The picture of `scene`. Between redraws the UI thread only moves and scales it. */
export function MapCanvas({ scene, drawnCamera, liveCamera }: Props): ReactNode {
  const theme = useTheme();
  const colors = getMapColors(theme);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = getCameraTransform(drawnCamera, liveCamera.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const { size } = scene;
  return (
    <Animated.View aria-hidden style={[styles.canvas, size, animatedStyle]}>
      <Svg {...size}>
        <Geography scene={scene} colors={colors} />
        <G fill="none" stroke={colors.grid}>
          <Path d={scene.minorGrid} strokeOpacity={0.08} />
          <Path d={scene.majorGrid} strokeOpacity={0.22} />
        </G>
        <Path d={scene.zones} fill={colors.zone} fillOpacity={0.1} stroke={colors.zone} strokeWidth={2} />
        {scene.accuracyCircles.map(({ tone, path }) => (
          <Path key={tone} d={path} fill={theme[tone]} fillOpacity={0.14} stroke={theme[tone]} strokeOpacity={0.45} />
        ))}
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          <Path d={scene.track} stroke={colors.markerOutline} strokeWidth={6.5} />
          <Path d={scene.track} stroke={theme.primary} strokeWidth={3.5} />
        </G>
        <Path d={scene.trackDots} fill={colors.markerOutline} stroke={theme.primary} strokeWidth={2} />
        <Path d={scene.placeDots} fill={colors.labelHalo} stroke={colors.minorLabel} strokeWidth={1.25} />
        <G
          fill={colors.labelHalo}
          stroke={colors.labelHalo}
          strokeWidth={3}
          strokeLinejoin="round"
          strokeOpacity={0.85}
        >
          {scene.labels.map((label, index) => (
            <LabelText key={index} label={label} />
          ))}
        </G>
        {scene.labels.map((label, index) => (
          <LabelText key={index} label={label} fill={colors[LABEL_STYLES[label.kind].color]} />
        ))}
      </Svg>
    </Animated.View>
  );
}

function Geography({ scene, colors }: { scene: Scene; colors: MapColors }): ReactNode {
  const { layers, size } = scene;
  return (
    <>
      <Rect {...size} fill={colors.water} fillOpacity={scene.geographyOpacity} />
      <Path d={layers.land} fill={colors.land} />
      <Path d={layers.urbanAreas} fill={colors.urbanArea} fillOpacity={scene.geographyOpacity} />
      <Path d={layers.lakes} fill={colors.water} fillOpacity={scene.geographyOpacity} />
      <G fill="none" strokeLinejoin="round" strokeLinecap="round" strokeOpacity={scene.lineOpacity}>
        <Path d={layers.stateBorders} stroke={colors.stateBorder} strokeWidth={scene.stateBorderWidth} />
        <Path d={layers.roads} stroke={colors.road} strokeWidth={scene.roadWidth} />
        <Path d={layers.countryBorders} stroke={colors.countryBorder} />
      </G>
    </>
  );
}

const LABEL_STYLES: Record<Label["kind"], { color: keyof MapColors; fontWeight: string; letterSpacing: number }> = {
  geofence: { color: "zone", fontWeight: "700", letterSpacing: 0 },
  country: { color: "minorLabel", fontWeight: "500", letterSpacing: 1 },
  city: { color: "label", fontWeight: "500", letterSpacing: 0 },
  town: { color: "minorLabel", fontWeight: "400", letterSpacing: 0 },
  grid: { color: "minorLabel", fontWeight: "400", letterSpacing: 0 },
};

function LabelText({ label, fill }: { label: Label; fill?: string }): ReactNode {
  const { fontWeight, letterSpacing } = LABEL_STYLES[label.kind];
  const fontSize = LABEL_FONT_SIZES[label.kind];
  const baseline = label.y + fontSize * 0.35;
  return (
    <Text
      {...{ fill, fontSize, fontWeight, letterSpacing }}
      x={label.x}
      y={baseline}
      fontFamily="Roboto"
      textAnchor="middle"
    >
      {label.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  canvas: { position: "absolute", top: -CANVAS_MARGIN, left: -CANVAS_MARGIN, pointerEvents: "none" },
});
