import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/empty-state";
import { Page } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { StaleNotice } from "@/components/common/stale-notice";
import { PlanActions, RemovePlan } from "@/components/plans/plan-actions";
import { PlanFacts } from "@/components/plans/plan-facts";
import { whoCancelled } from "@/components/plans/plan-notices";
import type { ScreenProps } from "@/constants/routes";
import { useSocialChange } from "@/hooks/social/useSocialChange";
import { usePlans } from "@/hooks/social/useSocialLists";

export function PlanScreen({ route, navigation }: ScreenProps<"Plan">): ReactElement {
  const { t } = useTranslation();
  const query = usePlans();
  const { planId } = route.params;
  const plan = query.data?.plans.find(({ id }) => id === planId);
  const cancellation = query.data?.cancellations?.find(({ id }) => id === planId);
  // Held here, because the button goes with the plan, before it could leave the screen.
  const removal = useSocialChange(plan?.invitation ? "leavePlan" : "deletePlan");
  const remove = (): void => removal.mutate({ params: { id: planId } }, { onSuccess: () => navigation.goBack() });

  const content = plan ? (
    <>
      <PlanFacts plan={plan} />
      <RemovePlan plan={plan} busy={removal.isPending} onConfirm={remove} />
    </>
  ) : (
    <EmptyState
      icon="calendar-remove-outline"
      title={t("plans.gone.title")}
      message={cancellation ? whoCancelled(cancellation, t) : t("plans.gone.message")}
    />
  );
  return (
    <Page footer={plan && <PlanActions plan={plan} />}>
      <StaleNotice query={query} title={t("friends.needConnection")} />
      <QueryView remote query={query}>
        {() => !removal.isSuccess && content}
      </QueryView>
    </Page>
  );
}
