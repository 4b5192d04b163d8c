import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { CertificateRow } from "@/components/certificate/certificate-row";
import { EmptyState } from "@/components/common/empty-state";
import { FULL_PAGE_CONTENT, LONG_LIST } from "@/components/common/page";
import { PullToRefresh } from "@/components/common/pull-to-refresh";
import { RecordsView } from "@/components/common/records-view";
import type { ScreenProps } from "@/constants/routes";
import { useCertificates } from "@/hooks/awards/useAwards";

/** Each row has a drawn scene, so far fewer are kept ready than a list would by default. */
const ROWS_IN_VIEW = 5;

export function CertificatesScreen({ navigation }: ScreenProps<"Certificates">): ReactElement {
  const { t } = useTranslation();
  const query = useCertificates();
  return (
    <FlatList
      tabIndex={0}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={FULL_PAGE_CONTENT}
      data={query.data}
      initialNumToRender={ROWS_IN_VIEW}
      {...LONG_LIST}
      keyExtractor={({ tourId }) => tourId}
      renderItem={({ item }) => (
        <CertificateRow
          certificate={item}
          onPress={() => navigation.navigate("Certificate", { tourId: item.tourId })}
        />
      )}
      ListEmptyComponent={
        <RecordsView query={query}>
          {() => (
            <EmptyState
              icon="certificate-outline"
              title={t("certificate.empty.title")}
              message={t("certificate.empty.message")}
            />
          )}
        </RecordsView>
      }
    />
  );
}
