import type { LatLon } from "@lake-trail/core/geo";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { type LocationAccess, readLocationAccess } from "@/services/location/access";
import { watchPosition } from "@/services/location/device-source";

export const LOCATION_ACCESS_KEY = ["locationAccess"];

/** What location the user allows. It is read again at each mount and each return to the app, as from Settings. It shows no prompt. */
export function useLocationAccess(): UseQueryResult<LocationAccess> {
  return useQuery({ queryKey: LOCATION_ACCESS_KEY, queryFn: readLocationAccess, staleTime: 0 });
}

/** Where the phone is, if the user has allowed location. It shows no prompt. Disable it while its screen is hidden. */
export function usePosition(enabled = true): LatLon | null {
  const obstacle = useLocationAccess().data?.obstacle;
  const allowed = obstacle === null || obstacle === "approximate";
  const [position, setPosition] = useState<LatLon | null>(null);
  useEffect(() => (enabled && allowed ? watchPosition(setPosition) : undefined), [enabled, allowed]);
  return allowed ? position : null;
}
