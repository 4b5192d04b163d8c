import type { LakeId } from "@lake-trail/core/lakes";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, Text, type TextStyle, View, type ViewStyle } from "react-native";
import Svg from "react-native-svg";
import { LAKE_INKS, PAPER } from "@/constants/award-colors";
import { FACES } from "@/constants/certificate";
import { FONT } from "@/constants/fonts";
import { COMPACT_TEXT_SCALE } from "@/constants/layout";
import { useCertificateFonts } from "@/hooks/awards/useCertificatePicture";
import type { Size } from "@/utils/camera";
import { PosterArt } from "./sheet/poster-art";

interface Props {
  lakeId: LakeId;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The certificate's sky and shore, behind whatever it holds. */
export function DuskScene({ lakeId, style, children }: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={[{ backgroundColor: LAKE_INKS[lakeId].deep }, style]}
      // A screen that another one covers is laid out with no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
          <PosterArt lakeId={lakeId} box={{ x: 0, y: 0, ...size }} />
        </Svg>
      )}
      {children}
    </View>
  );
}

/** "You went round Lake Balaton!", for the top of a `DuskScene`. */
export function WentRound({ lakeId, style }: { lakeId: LakeId; style: StyleProp<TextStyle> }): ReactElement {
  const { t } = useTranslation();
  const fontFamily = useCertificateFonts().data ? FACES.bold : FONT.semibold;
  return (
    <Text maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={[{ fontFamily, color: PAPER }, style]}>
      {t(`sessions.complete.${lakeId}`)}
    </Text>
  );
}
