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
import { CORNER } from "@/constants/layout";
import { CodeHint } from "@/demo";
import { useLeftBehind } from "@/hooks/account/useAccount";
import { useLargeText, useOnline } from "@/hooks/common/useDevice";
import { openPrivacyNotice } from "@/services/privacy-notice";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const largeText = useLargeText();
  return (
    <Page>
      {!largeText && (
        <View style={styles.scene}>
          <LakeScene lakeId="balaton" height={132} />
        </View>
      )}
      <Headline role="heading" aria-level={2}>
        {t("account.signIn.title")}
      </Headline>
      <Muted>{t("account.signIn.tagline")}</Muted>
      {!online && <Notice tone="warning" icon="cloud-off-outline" message={t("account.signIn.offline")} />}
      <QueryView query={useLeftBehind()}>
        {({ lapsedEmail, recording }) => (
          <>
            {lapsedEmail ? <Notice message={t("account.signIn.lapsed")} /> : null}
            {recording && <Notice icon="record-circle-outline" message={t("account.signIn.recording")} />}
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
