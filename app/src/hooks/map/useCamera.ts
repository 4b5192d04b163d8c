import type { Bounds } from "@lake-trail/core/geo";
import { useCallback, useMemo, useState } from "react";
import { type Camera, cameraFollowing, cameraShowing, type Followed, type Size } from "@/utils/camera";

/** Over two kilometres across a phone. */
const FOLLOW_METRES_PER_POINT = 6;
/** Following keeps a zoom that the user chose, unless it is too far out to find one's way by. */
const FARTHEST_FOLLOW_METRES_PER_POINT = 20;

interface Options {
  size: Size;
  wholeLake: Bounds;
  frame?: Bounds;
  followed?: Followed | null;
  /** Starts by following, at so many metres a point. */
  followZoom?: number;
}

/** The same object until the camera changes. */
export interface CameraControl {
  camera: Camera;
  following: boolean;
  showsWholeLake: boolean;
  /** A move by the user, which ends following. */
  move: (change: (camera: Camera) => Camera) => void;
  showWholeLake: () => void;
  startFollowing: () => void;
}

interface State {
  /** What is shown until the map is moved. */
  bounds: Bounds;
  moved: Camera | null;
  /** In metres a point. Null while not following. */
  followZoom: number | null;
}

const showing = (bounds: Bounds): State => ({ bounds, moved: null, followZoom: null });

function followingFrom({ bounds, moved }: State, usualZoom = FOLLOW_METRES_PER_POINT): State {
  const keepsZoom = moved && moved.metresPerPoint <= FARTHEST_FOLLOW_METRES_PER_POINT;
  return { bounds, moved: null, followZoom: keepsZoom ? moved.metresPerPoint : usualZoom };
}

/** Shows `frame` until the user or the followed position moves the map. A new `frame` array takes over again. */
export function useCamera(options: Options): CameraControl {
  const { size, wholeLake, frame = wholeLake, followed, followZoom: usualZoom } = options;
  const [state, setState] = useState(usualZoom ? followingFrom(showing(frame), usualZoom) : showing(frame));
  const [lastFrame, setLastFrame] = useState(frame);
  const { bounds, moved, followZoom } = state;
  const framed = useMemo(() => cameraShowing(bounds, size), [bounds, size]);

  if (lastFrame !== frame) {
    setLastFrame(frame);
    setState(showing(frame));
  } else if (followZoom && followed) {
    const next = cameraFollowing(moved, followed, size, followZoom);
    if (next !== moved) setState({ ...state, moved: next });
  }

  const move = useCallback<CameraControl["move"]>(
    (change) => setState((old) => ({ ...old, followZoom: null, moved: change(old.moved ?? framed) })),
    [framed],
  );
  return useMemo(
    () => ({
      camera: moved ?? framed,
      following: followZoom !== null,
      showsWholeLake: !moved && bounds === wholeLake,
      move,
      showWholeLake: () => setState(showing(wholeLake)),
      startFollowing: () => setState((old) => followingFrom(old, usualZoom)),
    }),
    [bounds, moved, framed, followZoom, usualZoom, wholeLake, move],
  );
}
