import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useStorage } from "@/hooks/storage/useStorage";
import { ActionButton } from "../common/action-button";
import { BlankState } from "../common/blank-state";

/** Shows the app once its database is open, or says why it is not. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { status, retry } = useStorage();
  if (status === "ready") return children;
  if (status === "opening") return null;
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <BlankState
        icon={status === "inUse" ? "tab" : "database-alert-outline"}
        title={t(`common.storage.${status}.title`)}
        message={t(`common.storage.${status}.message`)}
      >
        <ActionButton label={t("common.retry")} onPress={retry} />
      </BlankState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
