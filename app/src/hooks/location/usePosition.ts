import type { LatLon } from "@lake-trail/core/geo";
import { useEffect, useState } from "react";
import { watchPosition } from "@/services/location/device-source";
import { useLocationAccess } from "./useLocationAccess";

/** Where the phone is, if the user has allowed location. It shows no prompt. Disable it while its screen is hidden. */
export function usePosition(enabled = true): LatLon | null {
  const obstacle = useLocationAccess().data?.obstacle;
  const allowed = obstacle === null || obstacle === "approximate";
  const [position, setPosition] = useState<LatLon | null>(null);
  useEffect(() => (enabled && allowed ? watchPosition(setPosition) : undefined), [enabled, allowed]);
  return allowed ? position : null;
}
