import type { Plan } from "@lake-trail/core/contracts";
import { useEffect, useState } from "react";
import { useOnline } from "../common/useOnline";
import { useSocialChange } from "./useSocialChange";

/** Tells the server that a changed plan has been seen, which clears its badge. Stays true while the plan is open. */
export function useChangeNotice({ id, revision, invitation }: Plan): boolean {
  const online = useOnline();
  const { mutate: markSeen } = useSocialChange("markPlanSeen", { quiet: true });
  const unseen = invitation?.changed ?? false;
  const [wasUnseen, setWasUnseen] = useState(unseen);
  if (unseen && !wasUnseen) setWasUnseen(true);

  useEffect(() => {
    if (unseen && online) markSeen({ params: { id }, body: { revision } });
  }, [unseen, online, id, revision, markSeen]);
  return wasUnseen;
}
