import {
  ACCESS_TOKEN_LIFETIME_MS,
  CODE_DIGITS,
  CODE_LIFETIME_MS,
  MAILS_PER_ADDRESS_BURST,
  REFRESH_TOKEN_LIFETIME_MS,
  Refusal,
  TRIES_PER_CODE,
} from "@lake-trail/core/contracts";
import { randomInt, randomUUID } from "node:crypto";
import { type Handlers, OK, type State } from "./state";

type Device = State["devices"][number];

/** Shaped like JWTs, and unsigned. */
function tokensFor({ id, userId }: Device, generation: number) {
  const token = (aud: string, lifetimeMs: number) => {
    const claims = { sub: userId, device: id, generation, aud, exp: Math.floor((Date.now() + lifetimeMs) / 1000) };
    return `fake.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.unsigned`;
  };
  return {
    accessToken: token("access", ACCESS_TOKEN_LIFETIME_MS),
    refreshToken: token("refresh", REFRESH_TOKEN_LIFETIME_MS),
  };
}

function readToken(state: State, aud: string, token = "") {
  const claims = JSON.parse(Buffer.from(token.split(".")[1] ?? "", "base64url").toString() || "{}");
  const valid = claims.aud === aud && claims.exp * 1000 > Date.now();
  return { generation: claims.generation, device: state.devices.find(({ id }) => valid && id === claims.device) };
}

export function callerOf(state: State, authorization?: string) {
  const { device } = readToken(state, "access", authorization);
  if (!device) throw new Refusal("unauthorized", "This call needs a valid access token.");
  return state.users.find((user) => user.id === device.userId)!;
}

export function accountHandlers(state: State): Handlers {
  const revoke = (device?: Device) => (state.devices = state.devices.filter((other) => other !== device));
  return {
    health: () => OK,

    requestCode({ body: { email } }) {
      const waitMs = (state.codes.get(email)?.sentAtMs ?? 0) + MAILS_PER_ADDRESS_BURST.windowMs - Date.now();
      if (waitMs > 0) throw new Refusal("rate_limited", "Too many codes.", Math.ceil(waitMs / 1000));
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
      state.codes.set(email, { code, sentAtMs: Date.now(), tries: 0, used: false });
      return OK;
    },

    verifyCode({ body: { email, code } }) {
      const sent = state.codes.get(email);
      if (!sent || sent.used || sent.tries++ >= TRIES_PER_CODE || Date.now() >= sent.sentAtMs + CODE_LIFETIME_MS) {
        throw new Refusal("code_expired", "Ask for a new code.");
      }
      if (sent.code !== code) throw new Refusal("code_wrong", "That is not the code.");
      sent.used = true;
      if (!state.users.some((user) => user.email === email)) {
        state.users.push({
          id: randomUUID(),
          email,
          displayName: null,
          certificateName: null,
          createdAtMs: Date.now(),
        });
      }
      const user = state.users.find((user) => user.email === email)!;
      const device = { id: randomUUID(), userId: user.id, generation: 0 };
      state.devices.push(device);
      return { ...tokensFor(device, 0), user };
    },

    refreshTokens({ body }) {
      const { device, generation } = readToken(state, "refresh", body.refreshToken);
      if (!device || generation < device.generation) {
        revoke(device);
        throw new Refusal("refresh_refused", "This device was signed out.");
      }
      device.generation = generation;
      return tokensFor(device, generation + 1);
    },

    signOut({ body }) {
      revoke(readToken(state, "refresh", body.refreshToken).device);
      return OK;
    },

    getMe: ({ user }) => user,
    updateMe: ({ user, body }) => Object.assign(user, body),

    checkDeletion: ({ params }) => ({ deleted: state.deletedUserIds.has(params.id) }),

    deleteMe({ user }) {
      state.deletedUserIds.add(user.id);
      for (const [table, rows] of Object.entries(state)) {
        if (Array.isArray(rows)) state[table] = rows.filter((row: any) => row !== user && row.userId !== user.id);
      }
      return OK;
    },
  };
}
