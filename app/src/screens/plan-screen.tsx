import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/empty-state";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { StaleNotice } from "@/components/common/stale-notice";
import { InviteeActions, OwnerActions } from "@/components/plans/plan-actions";
import { PlanFacts } from "@/components/plans/plan-facts";
import type { ScreenProps } from "@/constants/routes";
import { useSocialChange } from "@/hooks/social/useSocialChange";
import { usePlans } from "@/hooks/social/useSocialLists";

export function PlanScreen({ route, navigation }: ScreenProps<"Plan">): ReactElement {
  const { t } = useTranslation();
  const query = usePlans();
  const { planId } = route.params;
  const plan = query.data?.plans.find(({ id }) => id === planId);
  // Held here, because the buttons go with the plan, before they could leave the screen.
  const deletion = useSocialChange("deletePlan");
  const deletePlan = (): void => deletion.mutate({ params: { id: planId } }, { onSuccess: () => navigation.goBack() });

  const actions = plan?.invitation ? (
    <InviteeActions plan={plan} />
  ) : (
    plan && <OwnerActions plan={plan} isDeleting={deletion.isPending} onDelete={deletePlan} />
  );
  const gone = (
    <EmptyState icon="calendar-remove-outline" title={t("plans.gone.title")} message={t("plans.gone.message")} />
  );
  return (
    <Page footer={actions}>
      <StaleNotice query={query} title={t("friends.needConnection")} />
      <QueryView remote query={query}>
        {() => (plan ? <PlanFacts plan={plan} /> : !deletion.isSuccess && gone)}
      </QueryView>
    </Page>
  );
}
