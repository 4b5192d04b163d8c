import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { CertificatePage } from "@/components/certificate/certificate-page";
import { NameForm } from "@/components/certificate/name-form";
import { IconButton } from "@/components/common/icon";
import { LinkRow } from "@/components/common/link-row";
import { Notice } from "@/components/common/notice";
import type { ScreenProps } from "@/constants/routes";
import { addCompanion, MAX_COMPANIONS, removeCompanion } from "@/services/certificate/names";

export function CompanionsScreen({ route, navigation }: ScreenProps<"Companions">): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const most = MAX_COMPANIONS;
  const remove = useMutation({ mutationFn: (name: string) => removeCompanion(tourId, name) });
  // The form's key, so that each name gets an empty form.
  const [added, setAdded] = useState(0);
  return (
    <CertificatePage tourId={tourId}>
      {({ companions }) => (
        <>
          <Text variant="bodyLarge">{t("certificate.companions.intro", { most })}</Text>
          {companions.map((name) => (
            <View key={name} style={styles.row}>
              <View style={styles.link}>
                <LinkRow
                  icon="certificate-outline"
                  title={name}
                  detail={t("certificate.companions.open")}
                  onPress={() => navigation.navigate("CompanionCopy", { tourId, companion: name })}
                />
              </View>
              <IconButton
                removes
                icon="close"
                label={t("certificate.companions.remove", { name })}
                onPress={() => remove.mutate(name)}
              />
            </View>
          ))}
          {remove.isError && <Notice tone="error" message={t("certificate.name.saveFailed")} />}
          {companions.length < MAX_COMPANIONS ? (
            <NameForm
              key={added}
              label={t("certificate.companions.label")}
              hint={t("certificate.companions.hint")}
              submitLabel={t("certificate.companions.add")}
              save={(name) => addCompanion(tourId, name)}
              onSaved={() => setAdded(added + 1)}
            />
          ) : (
            <Notice message={t("certificate.companions.full", { most })} />
          )}
        </>
      )}
    </CertificatePage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  link: { flex: 1 },
});
