import type { Challenge, ChallengeId } from "@lake-trail/core/awards";
import { totalsCountedOnce } from "@lake-trail/core/calendar";
import type { Partner } from "@lake-trail/core/contracts";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { listTimelines } from "@/data/measurements";
import type { StoredCoupon } from "@/data/schema";
import { useCoupons } from "@/hooks/awards/useAwards";
import { useFormats } from "@/hooks/common/useDevice";
import { useStoredQuery } from "@/hooks/common/useStoredQuery";
import { statusOf } from "@/services/coupons";
import { LinkRow } from "../common/link-row";
import { Muted } from "../common/typography";
import { ProgressTrack } from "../tours/progress-track";
import { CouponStatusTag } from "./coupon-ticket";
import { dateWords, locationWords, offerWords } from "./coupon-words";

/** What a partner gives, and where. */
function usePartnerLine(partner?: Partner): string | undefined {
  const { t } = useTranslation();
  const formats = useFormats();
  return partner && [offerWords(partner), locationWords(partner)].map((words) => words(t, formats)).join("\n");
}

export function CouponRow({ coupon }: { coupon: StoredCoupon }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const { challengeId, confirmed } = coupon;
  const status = statusOf(coupon);
  const date = confirmed && dateWords(confirmed, status);
  return (
    <LinkRow
      icon={status === "withheld" ? "ice-cream-off" : "ice-cream"}
      title={t(`coupons.challenges.${challengeId}`)}
      detail={usePartnerLine(confirmed?.partner)}
      onPress={() => navigate("Coupon", { challengeId })}
    >
      {status === "withheld" && <Muted>{t("coupons.withheld.title")}</Muted>}
      {date && <Muted>{date(t, formats)}</Muted>}
      <View style={styles.below}>
        <CouponStatusTag coupon={coupon} />
      </View>
    </LinkRow>
  );
}

/** On the summary of the session that met the challenge. */
export function NewCouponRow({ challengeId }: { challengeId: ChallengeId }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const withheld = useCoupons().data?.some(
    (coupon) => coupon.challengeId === challengeId && statusOf(coupon) === "withheld",
  );
  return (
    <LinkRow
      icon={withheld ? "ice-cream-off" : "ice-cream"}
      title={t(withheld ? "coupons.withheld.title" : "sessions.newCoupon")}
      detail={t(`coupons.challenges.${challengeId}`)}
      onPress={() => navigate("Coupon", { challengeId })}
    />
  );
}

/** A coupon that is still to earn. */
export function ChallengeRow({ challenge, partner }: { challenge: Challenge; partner?: Partner }): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow icon="lock-outline" title={t(`coupons.challenges.${challenge.id}`)} detail={usePartnerLine(partner)}>
      {challenge.rule === "distance_total" && <DistanceProgress targetKm={challenge.targetKm} />}
    </LinkRow>
  );
}

function DistanceProgress({ targetKm }: { targetKm: number }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { data } = useStoredQuery(["countedTotals"], async (db, userId) =>
    totalsCountedOnce(await listTimelines(db, userId)),
  );
  if (!data) return null;
  // Rounded down, so that the target is never read before it is reached.
  const doneKm = Math.min(targetKm, Math.floor(data.distanceM / 100) / 10);
  return (
    <View style={styles.below}>
      <ProgressTrack percent={(100 * doneKm) / targetKm} />
      <Muted>{t("coupons.progress", { done: formats.km(doneKm, 1), target: formats.statedKm(targetKm) })}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  below: { marginTop: SPACE.xs, gap: SPACE.xs },
});
