import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SignInForm } from "@/components/account/sign-in-form";
import { LakeScene } from "@/components/art/lake-scene";
import { ActionButton } from "@/components/common/action-button";
import { Card } from "@/components/common/card";
import { Notice } from "@/components/common/notice";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { Headline, Muted } from "@/components/common/typography";
import { LapsedRecording } from "@/components/recording/lapsed-recording";
import { CORNER } from "@/constants/layout";
import { CodeHint } from "@/demo";
import { useLapsedEmail } from "@/hooks/account/useAccount";
import { useLargeText, useOnline } from "@/hooks/common/useDevice";
import { useSetting } from "@/hooks/common/useSetting";
import { useOpenRecording } from "@/hooks/recording/useRecording";
import { openPrivacyNotice } from "@/services/links";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const recording = useOpenRecording();
  const largeText = useLargeText();
  const [wipedAccount] = useSetting("wipedAccount");
  return (
    <Page>
      {wipedAccount ? <Notice icon="delete-outline" message={t(`account.wiped.${wipedAccount}`)} /> : null}
      {recording && (
        <>
          <Notice icon="record-circle-outline" message={t("account.signIn.recording")} />
          <LapsedRecording recording={recording} />
        </>
      )}
      {!largeText && !recording && (
        <View style={styles.scene}>
          <LakeScene lakeId="balaton" height={132} />
        </View>
      )}
      <Headline role="heading" aria-level={2}>
        {t("account.signIn.title")}
      </Headline>
      {!recording && <Muted>{t("account.signIn.tagline")}</Muted>}
      {!online && <Notice tone="warning" icon="cloud-off-outline" message={t("account.signIn.offline")} />}
      <QueryView query={useLapsedEmail()}>
        {(lapsedEmail) => (
          <>
            {lapsedEmail && !recording ? <Notice message={t("account.signIn.lapsed")} /> : null}
            <Card>
              <SignInForm key={lapsedEmail} initialEmail={lapsedEmail} codeHint={<CodeHint />} />
            </Card>
          </>
        )}
      </QueryView>
      <ActionButton kind="text" label={t("account.settings.privacy")} onPress={openPrivacyNotice} />
    </Page>
  );
}

const styles = StyleSheet.create({
  scene: { borderRadius: CORNER, overflow: "hidden" },
});
