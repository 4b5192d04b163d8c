import type {
  Coupon,
  EndpointName,
  PlanDetails,
  RequestOf,
  RequestStatus,
  ResponseOf,
  SyncedCertificate,
  SyncedMedal,
  SyncedSession,
  SyncedTour,
  TrackPoint,
  User,
} from "@lake-trail/core/contracts";
import { BUNDLED_LAKES, type Lake, type LakeId } from "@lake-trail/core/lakes";
import type { Friendship } from "@lake-trail/core/social";

/** `revision` is when the row last changed, which is what a pull goes by. */
export type Owned<Row> = Row & { userId: string; revision: number };

export type FakeTour = Owned<SyncedTour>;
export type FakeSession = Owned<SyncedSession> & { points: TrackPoint[]; nextSeq: number; final: boolean };

/** The fake's tables. Deleting an account deletes every row, of any list in here, that has its `userId`. */
export function emptyState() {
  return {
    revision: 0,
    /** The revision that each stands for. */
    cursors: new Map<number, number>(),
    users: [] as User[],
    deletedUserIds: new Set<string>(),
    codes: new Map<string, { code: string; sentAtMs: number; tries: number; used: boolean }>(),
    devices: [] as { id: string; userId: string; generation: number }[],
    lakes: Object.values(BUNDLED_LAKES) as Lake[],
    tours: [] as FakeTour[],
    sessions: [] as FakeSession[],
    discards: [] as Owned<{ id: string }>[],
    medals: [] as Owned<SyncedMedal>[],
    certificates: [] as Owned<SyncedCertificate>[],
    coupons: [] as Owned<Coupon & { idempotencyKey?: string }>[],
    friendships: [] as Friendship[],
    plans: [] as (PlanDetails & { id: string; userId: string; revision: number })[],
    invites: [] as { planId: string; userId: string; status: RequestStatus; seenRevision: number }[],
  };
}

export type State = ReturnType<typeof emptyState>;

/** `user` is the caller of a private endpoint. The reply is cut down to the contract's fields afterwards. */
export type Handlers = {
  [Name in EndpointName]?: (request: RequestOf<Name> & { user: User }) => ResponseOf<Name>;
};

export const OK = { ok: true } as const;

export const ownedBy = <Row extends { userId: string }>(rows: Row[], userId: string) =>
  rows.filter((row) => row.userId === userId);

export const userWith = (state: State, userId: string) => state.users.find(({ id }) => id === userId);

export const newestLake = (state: State, lakeId: LakeId) => state.lakes.findLast((lake) => lake.id === lakeId)!;
