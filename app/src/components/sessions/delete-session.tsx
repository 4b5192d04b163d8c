import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showMessage } from "@/atoms/app";
import { getCertificate } from "@/data/certificates";
import type { Session, Tour } from "@/data/schema";
import { useFormats } from "@/hooks/common/useDevice";
import { useStoredQuery } from "@/hooks/common/useStoredQuery";
import { useCommand } from "@/hooks/recording/useCommand";
import { deleteSession } from "@/services/tours/delete-session";
import { DestructiveButton } from "../common/confirm-sheet";

/** Not for a session that is open on another phone, which may hold more of it than this one shows. */
export function DeleteSession({ session, tour }: { session: Session; tour: Tour }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const certificatePending = useStoredQuery(
    ["certificatePending", tour.id],
    async (db, userId) => (await getCertificate(db, userId, tour.id))?.serial === null,
  ).data;
  const remove = useCommand(async () => {
    await deleteSession(session.key);
    navigation.goBack();
    showMessage(t("sessions.delete.done"));
  });
  if (session.state !== "finished") return null;

  const consequences = [
    t("sessions.delete.message", { distance: formats.km(session.distanceM / 1000) }),
    tour.status === "active" && t("sessions.delete.coverage"),
    t(certificatePending ? "sessions.delete.pendingCertificate" : "sessions.delete.awards"),
  ];
  return (
    <DestructiveButton
      button={{ icon: "delete-outline", label: t("sessions.delete.action") }}
      title={t("sessions.delete.title")}
      message={consequences.filter(Boolean).join(" ")}
      confirmLabel={t("sessions.delete.confirm")}
      cancelLabel={t("sessions.delete.keep")}
      busy={remove.isPending}
      onConfirm={() => remove.mutate()}
    />
  );
}
