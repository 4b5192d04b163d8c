import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CORNER, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useOnline } from "@/hooks/common/useDevice";
import { ActionButton } from "./action-button";
import { EmptyState } from "./empty-state";

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "isError"> & { refetch: () => unknown };
  /** The data comes from the server, so a failure is put down to the connection. */
  remote?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, a skeleton until it arrives, or the failure with a retry. */
export function QueryView<Data>({ query, remote, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton />;

  const cause = remote ? (online ? "unreachable" : "offline") : "failed";
  return (
    <EmptyState
      icon={remote ? "cloud-off-outline" : "alert-circle-outline"}
      title={t(`common.${cause}.title`)}
      message={t(`common.${cause}.message`)}
    >
      <ActionButton kind="secondary" label={t("common.retry")} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTrailTheme().colors.outlineVariant;
  return (
    <View role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[styles.block, { backgroundColor, opacity }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACE.md },
  block: { height: 72, borderRadius: CORNER },
});
