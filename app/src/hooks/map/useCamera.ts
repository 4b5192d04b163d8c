import type { Bounds, LatLon } from "@lake-trail/core/geo";
import { useMemo, useState } from "react";
import { boundsInView, type Camera, cameraShowing, isWithin, type Size, zoomed } from "@/utils/camera";

/** About a kilometre across a phone: the next turn and the route beside it. */
const FOLLOW_METRES_PER_POINT = 3;
/** While following, the map stays put until the position leaves this middle share of it, so most fixes move nothing. */
const FOLLOW_SLACK = 0.4;

interface Options {
  size: Size;
  frame: Bounds;
  position?: LatLon | null;
  follow?: boolean;
}

export interface CameraControl {
  camera: Camera;
  following: boolean;
  /** A move by the user, which ends following. */
  move: (change: (camera: Camera) => Camera) => void;
  zoom: (factor: number) => void;
  startFollowing: () => void;
}

/** Shows `frame` until the user or the followed position moves the map. A new `frame` array takes over again. */
export function useCamera({ size, frame, position, follow = false }: Options): CameraControl {
  const [state, setState] = useState({ frame, following: follow, moved: null as Camera | null });
  const framed = useMemo(() => cameraShowing(frame, size), [frame, size]);
  const { following, moved } = state;
  const camera = moved ?? framed;

  if (state.frame !== frame) {
    setState({ frame, following: false, moved: null });
  } else if (following && position) {
    const middle = boundsInView(camera, { width: size.width * FOLLOW_SLACK, height: size.height * FOLLOW_SLACK });
    if (!moved || !isWithin(middle, position)) {
      const metresPerPoint = moved?.metresPerPoint ?? FOLLOW_METRES_PER_POINT;
      setState({ ...state, moved: { lat: position.lat, lon: position.lon, metresPerPoint } });
    }
  }

  return {
    camera,
    following,
    move: (change) => setState((old) => ({ ...old, following: false, moved: change(old.moved ?? framed) })),
    zoom: (factor) => setState((old) => ({ ...old, moved: zoomed(old.moved ?? framed, factor) })),
    startFollowing: () => setState((old) => ({ ...old, following: true, moved: null })),
  };
}
