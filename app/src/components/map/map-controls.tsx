import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import type { CameraControl } from "@/hooks/map/useCamera";
import { zoomed } from "@/utils/camera";
import { IconButton } from "../common/icon";

interface Props {
  control: CameraControl;
  canFollow: boolean;
}

/** A map that follows is glanced at on the move, so it has one button. The others come when it is moved by hand. */
export const MapControls = memo(function MapControls({ control, canFollow }: Props): ReactElement {
  const { t } = useTranslation();
  const zoom = (factor: number): void => control.move((camera) => zoomed(camera, factor));
  return (
    <View style={styles.column}>
      {!control.showsWholeLake && (
        <MapButton icon="arrow-expand-all" label={t("map.wholeLake")} onPress={control.showWholeLake} />
      )}
      {!control.following && (
        <>
          <MapButton icon="plus" label={t("common.zoomIn")} onPress={() => zoom(2)} />
          <MapButton icon="minus" label={t("common.zoomOut")} onPress={() => zoom(0.5)} />
          {canFollow && <MapButton icon="crosshairs-gps" label={t("map.follow")} onPress={control.startFollowing} />}
        </>
      )}
    </View>
  );
});

/** A round button that floats over a map. */
export function MapButton(button: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  const { colors } = useTrailTheme();
  const fill = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return <IconButton {...button} style={[styles.button, fill]} />;
}

const styles = StyleSheet.create({
  button: { borderWidth: 1 },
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
