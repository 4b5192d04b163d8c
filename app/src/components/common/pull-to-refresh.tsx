import { useQueryClient } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";
import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { describeFailure } from "@/api/call-failure";
import { showMessage, syncStatusAtom } from "@/atoms/app";
import { useTrailTheme } from "@/constants/theme";
import { SERVER_KEY } from "@/services/server-data";
import { syncNow } from "@/services/sync/scheduler";

/**
 * Any list's `refreshControl`: it syncs, and asks the server again for whatever is shown. On Android and in a browser the
 * list gives it a style, and itself as the child.
 */
export function PullToRefresh(fromList: Pick<RefreshControlProps, "style" | "children">): ReactElement {
  const { colors } = useTrailTheme();
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await Promise.all([syncNow(), queryClient.invalidateQueries({ queryKey: [SERVER_KEY] })]);
    setRefreshing(false);
    const { failure } = getDefaultStore().get(syncStatusAtom);
    if (failure) showMessage(describeFailure(failure));
  };

  return (
    <RefreshControl
      {...fromList}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
