import type { LakeId } from "@lake-trail/core/lakes";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, ThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Confetti } from "@/components/certificate/confetti";
import { DuskScene, WentRound } from "@/components/certificate/dusk-scene";
import { RisingCertificate } from "@/components/certificate/rising-certificate";
import { nearShoreOf } from "@/components/certificate/sheet/poster-art";
import { ActionButton, ButtonRow } from "@/components/common/action-button";
import { Notice } from "@/components/common/notice";
import { PAGE_CONTENT } from "@/components/common/page";
import { Muted } from "@/components/common/typography";
import { GOLD, PAPER } from "@/constants/award-colors";
import type { Printable } from "@/constants/certificate";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import type { ScreenProps, StackRoutes } from "@/constants/routes";
import { DARK_THEME, type TrailTheme } from "@/constants/theme";
import { useCertificate } from "@/hooks/awards/useAwards";
import { useCertificateExport, useCertificateFonts } from "@/hooks/awards/useCertificatePicture";
import { useFormats, useLanguage, useOnline } from "@/hooks/common/useDevice";
import { mix } from "@/utils/colors";

type CompletedTour = StackRoutes["TourComplete"];

/** The certificate must keep most of the screen. */
const COMPACT = { maxFontSizeMultiplier: COMPACT_TEXT_SCALE };
const LARGEST_TITLE = 32;
/** Of the screen's height. */
const TITLE_SHARE = 0.042;

/** Lies over the summary of the session that completed a tour, and reveals the certificate. */
export function TourCompleteScreen({ route: { params: tour } }: ScreenProps<"TourComplete">): ReactElement {
  const { t } = useTranslation();
  const { data: certificate, isPending } = useCertificate(tour.tourId);
  const fonts = useCertificateFonts();
  if (certificate && fonts.data) return <Reveal tour={tour} certificate={certificate} />;
  // The Certificate screen says what is wrong, and can try again.
  return (
    <Stage tour={tour}>
      {!isPending && !fonts.isPending && <Notice tone="warning" message={t("sessions.complete.notShown")} />}
    </Stage>
  );
}

function Reveal({ tour, certificate }: { tour: CompletedTour; certificate: Printable }): ReactElement {
  const { distanceM, movingSeconds, days } = certificate.facts;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const online = useOnline();
  const still = useReducedMotion();
  const choice = { format: "print", language: useLanguage() } as const;
  const { start, running, outcome, onCopyReady } = useCertificateExport(certificate, choice);
  const figures = [formats.km(distanceM / 1000), formats.duration(movingSeconds)];
  if (days.length > 1) figures.push(t("sessions.complete.days", { total: days.length }));

  const sharing = (
    <>
      {outcome === "shareFailed" && <Notice tone="error" message={t("certificate.outcomes.shareFailed")} />}
      {!certificate.serial && !online && (
        <Muted variant="bodySmall" {...COMPACT} style={styles.centred}>
          {t("certificate.pendingNote")}
        </Muted>
      )}
      <ActionButton
        {...COMPACT}
        icon="share-variant-outline"
        label={t("certificate.share")}
        busy={running !== null}
        onPress={() => start("share")}
      />
    </>
  );
  return (
    <Stage tour={tour} figures={figures.join("  ·  ")} actions={sharing} overlay={!still && <Confetti />}>
      <RisingCertificate
        {...{ certificate, choice, onCopyReady }}
        onPress={() => navigate("Certificate", { tourId: tour.tourId })}
      />
    </Stage>
  );
}

interface StageProps {
  tour: CompletedTour;
  figures?: string;
  actions?: ReactNode;
  overlay?: ReactNode;
  children: ReactNode;
}

/** Gold buttons on the lake's near shore, whatever the phone's theme. */
function duskThemeOf(lakeId: LakeId): TrailTheme {
  const background = nearShoreOf(lakeId);
  const buttons = {
    primary: GOLD.light,
    onPrimary: background,
    primaryContainer: mix(background, PAPER, 0.13),
    onPrimaryContainer: PAPER,
  };
  return { ...DARK_THEME, colors: { ...DARK_THEME.colors, ...buttons, background, onSurfaceVariant: PAPER } };
}

function Stage({ tour: { tourId, lakeId }, figures, actions, overlay, children }: StageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const titleSize = Math.min(LARGEST_TITLE, useWindowDimensions().height * TITLE_SHARE);
  const theme = useMemo(() => duskThemeOf(lakeId), [lakeId]);
  const wayOn = { ...COMPACT, kind: "secondary" } as const;
  return (
    <ThemeProvider theme={theme}>
      {useIsFocused() && <StatusBar style="light" />}
      <DuskScene lakeId={lakeId} style={[styles.scene, { paddingTop: top }]}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          <View accessible role="heading" aria-level={1} style={styles.heading}>
            <WentRound
              lakeId={lakeId}
              style={[{ fontSize: titleSize, lineHeight: titleSize * 1.15 }, styles.centred]}
            />
            <Text variant="labelLarge" {...COMPACT} style={[styles.figures, styles.centred]}>
              {figures}
            </Text>
          </View>
          {children}
        </ScrollView>
        {overlay}
      </DuskScene>
      <View style={{ backgroundColor: theme.colors.background, paddingBottom: bottom }}>
        <View style={[PAGE_CONTENT, styles.buttons]}>
          {actions}
          <ButtonRow>
            <ActionButton
              {...wayOn}
              label={t("sessions.viewCertificate")}
              onPress={() => navigation.navigate("Certificate", { tourId })}
            />
            <ActionButton {...wayOn} label={t("sessions.complete.continue")} onPress={() => navigation.goBack()} />
          </ButtonRow>
        </View>
      </View>
    </ThemeProvider>
  );
}

/** Of the width. It keeps the lake's skyline in sight below the certificate. */
const SHORE_HEIGHT = "19%";

const styles = StyleSheet.create({
  scene: { flex: 1 },
  content: { flexGrow: 1, padding: SPACE.xl, paddingBottom: SHORE_HEIGHT, gap: SPACE.lg },
  heading: { gap: SPACE.xs },
  figures: { color: GOLD.light },
  centred: { textAlign: "center" },
  buttons: { gap: SPACE.sm },
});
