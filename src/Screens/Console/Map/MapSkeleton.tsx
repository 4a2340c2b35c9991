import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Skeleton, SkeletonGroup } from "../../../Components/Skeleton.tsx";
import { radii } from "../../../Model/theme.ts";

export function MapSkeleton(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.frame}>
      <SkeletonGroup label="Loading map">
        <Skeleton height={height} radius={radii.card} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
