import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import type { CameraControl } from "@/hooks/map/useCamera";
import { MapButton } from "./map-button";

interface Props {
  control: CameraControl;
  canFollow: boolean;
  onWholeLake: () => void;
}

export function MapControls({ control, canFollow, onWholeLake }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <MapButton icon="plus" label={t("common.zoomIn")} onPress={() => control.zoom(2)} />
      <MapButton icon="minus" label={t("common.zoomOut")} onPress={() => control.zoom(0.5)} />
      <MapButton icon="arrow-expand-all" label={t("map.wholeLake")} onPress={onWholeLake} />
      {canFollow && (
        <MapButton
          lit={control.following}
          icon={control.following ? "crosshairs-gps" : "crosshairs"}
          label={t("map.follow")}
          onPress={control.startFollowing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a short map the column wraps into a second one.
  column: {
    position: "absolute",
    top: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.xl,
    justifyContent: "flex-end",
    flexWrap: "wrap-reverse",
    gap: SPACE.xs,
    pointerEvents: "box-none",
  },
});
