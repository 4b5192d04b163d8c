import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BlankState } from "@/components/common/blank-state";
import { Loaded } from "@/components/common/loaded";
import { CutEditor } from "@/components/recording/cut-editor";
import { WithOpenRecording } from "@/components/recording/with-open-recording";
import { useEndOptions } from "@/hooks/recording/useRecording";

export function EndEarlierScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded query={useEndOptions()}>
      {(options) =>
        options ? (
          <WithOpenRecording>{(recording) => <CutEditor recording={recording} options={options} />}</WithOpenRecording>
        ) : (
          <BlankState icon="content-cut" title={t("recording.cut.nothingTitle")} message={t("recording.cut.nothing")} />
        )
      }
    </Loaded>
  );
}
