import { useMutation, useQuery } from "@tanstack/react-query";
import Constants from "expo-constants";
import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { showMessage } from "@/atoms/app";
import { DatabaseInUseError } from "@/data/connection";
import { readLog, reportError } from "@/services/log";
import { shareTextFile } from "@/services/share-file";
import { openStorage } from "@/services/storage";
import { ActionButton } from "../common/action-button";
import { EmptyState } from "../common/empty-state";
import { LinkRow } from "../common/link-row";
import { FULL_PAGE_CONTENT } from "../common/page";

const ICONS = { screen: "alert-circle-outline", storage: "database-alert-outline", otherTab: "tab" } as const;
const LOG_FILE = { name: "lake-trail-errors.txt", mimeType: "text/plain", uti: "public.plain-text" };

export function ShareLogRow(): ReactElement {
  const { t } = useTranslation();
  const share = useMutation({
    async mutationFn() {
      if (readLog().length === 0) return showMessage(t("common.log.empty"));
      const heading = `Lake Trail Tracker ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;
      await shareTextFile(LOG_FILE, [heading, ...readLog(), ""].join("\n"));
    },
    onError: () => showMessage(t("common.failed.message")),
  });
  const onPress = (): void => void (share.isPending || share.mutate());
  return <LinkRow icon="bug-outline" title={t("common.log.share")} detail={t("common.log.detail")} onPress={onPress} />;
}

/** It offers the log too, since Settings may be out of reach. */
function FailurePage({ kind, retry }: { kind: keyof typeof ICONS; retry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={FULL_PAGE_CONTENT} style={{ marginBottom: bottom }}>
      <EmptyState
        icon={ICONS[kind]}
        title={t(`common.failures.${kind}.title`)}
        message={t(`common.failures.${kind}.message`)}
      >
        <ActionButton label={t("common.retry")} onPress={retry} />
      </EmptyState>
      <ShareLogRow />
    </ScrollView>
  );
}

/** Shows the app once its database is open, or says why it is not. */
export function StorageLoader({ children }: { children: ReactNode }): ReactNode {
  const { data, error, refetch } = useQuery({
    queryKey: ["storage"],
    queryFn: () => openStorage().then(() => true),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  if (data || !error) return data && children;
  if (error instanceof DatabaseInUseError) return <FailurePage kind="otherTab" retry={() => refetch()} />;
  // In a browser, expo-sqlite's worker does not recover from a failed open.
  return <FailurePage kind="storage" retry={() => (Platform.OS === "web" ? location.reload() : refetch())} />;
}

interface BoundaryProps {
  /** For the log. */
  name: string;
  /** Leaves a gap in place of the page, for a part that the screen can do without. */
  quiet?: boolean;
  children: ReactNode;
}

/** Stands in for children that throw while rendering. The recorder lives outside React, and goes on. */
export class ErrorBoundary extends Component<BoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  override componentDidCatch(error: unknown): void {
    reportError(`render.${this.props.name}`, error);
  }

  override render(): ReactNode {
    const { quiet, children } = this.props;
    if (!this.state.failed) return children;
    return !quiet && <FailurePage kind="screen" retry={() => this.setState({ failed: false })} />;
  }
}

/** A navigator's `screenLayout`. The header and the tabs stay, as the way back from a screen that throws. */
export function guardedScreen({ route, children }: { route: { name: string }; children: ReactNode }): ReactElement {
  return <ErrorBoundary name={route.name}>{children}</ErrorBoundary>;
}
