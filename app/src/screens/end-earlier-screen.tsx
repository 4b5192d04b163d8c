import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/empty-state";
import { QueryView } from "@/components/common/query-view";
import { CutEditor } from "@/components/recording/cut-editor";
import { WithOpenRecording } from "@/components/recording/with-open-recording";
import { useEndOptions } from "@/hooks/recording/useRecording";

export function EndEarlierScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useEndOptions()}>
      {(options) =>
        options ? (
          <WithOpenRecording>{(recording) => <CutEditor recording={recording} options={options} />}</WithOpenRecording>
        ) : (
          <EmptyState icon="content-cut" title={t("recording.cut.nothingTitle")} message={t("recording.cut.nothing")} />
        )
      }
    </QueryView>
  );
}
