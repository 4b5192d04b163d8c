import { ACCESS_TOKEN_LIFETIME_MS, REFRESH_TOKEN_LIFETIME_MS, Refusal, type Tokens } from "@lake-trail/core/contracts";
import { and, eq, lte } from "drizzle-orm";
import { type CryptoKey, errors, jwtVerify, SignJWT } from "jose";
import { type Placeholders, prepared } from "../db/database";
import { devices } from "../db/schema";
import { type Context, keyedHash } from "./context";

type Audience = "access" | "refresh";

interface Claims {
  sub: string;
  device: string;
  /** Counts the device's refresh tokens. */
  generation: number;
}

const ALGORITHM = "HS256";

/** By secret. Given bare bytes, jose would import them anew for each request. */
const signingKeys = new Map<string, Promise<CryptoKey>>();

function signingKey(context: Context): Promise<CryptoKey> {
  if (!signingKeys.has(context.secret)) {
    const bytes = Buffer.from(keyedHash(context, "tokens"), "base64url");
    const key = crypto.subtle.importKey("raw", bytes, { name: "HMAC", hash: "SHA-256" }, false, ["sign", "verify"]);
    signingKeys.set(context.secret, key);
  }
  return signingKeys.get(context.secret)!;
}

async function signTokens(context: Context, claims: Claims): Promise<Tokens> {
  const sign = async (audience: Audience, lifetimeMs: number): Promise<string> =>
    new SignJWT({ ...claims })
      .setProtectedHeader({ alg: ALGORITHM })
      .setAudience(audience)
      .setIssuedAt(new Date(context.now()))
      .setExpirationTime(new Date(context.now() + lifetimeMs))
      .sign(await signingKey(context));
  return {
    accessToken: await sign("access", ACCESS_TOKEN_LIFETIME_MS),
    refreshToken: await sign("refresh", REFRESH_TOKEN_LIFETIME_MS),
  };
}

async function claimsOf(context: Context, audience: Audience, token: string): Promise<Claims | undefined> {
  try {
    const options = { audience, algorithms: [ALGORITHM], currentDate: new Date(context.now()) };
    return (await jwtVerify<Claims>(token, await signingKey(context), options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

export async function addDevice(context: Context, userId: string): Promise<Tokens> {
  const expiresAtMs = context.now() + REFRESH_TOKEN_LIFETIME_MS;
  const [device] = await context.db.insert(devices).values({ userId, expiresAtMs }).returning();
  return signTokens(context, { sub: userId, device: device.id, generation: device.generation });
}

const findDevice = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db.select({ userId: devices.userId }).from(devices).where(eq(devices.id, id)),
);

/** The user whom an access token stands for. The device is looked up, so that revoking it takes effect at once. */
export async function authenticate(context: Context, accessToken: string | undefined): Promise<string> {
  if (!accessToken) throw new Refusal("unauthorized", "This call needs an access token.");
  const claims = await claimsOf(context, "access", accessToken);
  if (!claims) throw new Refusal("unauthorized", "The access token is invalid or has expired.");
  const [device] = await findDevice(context.db, { id: claims.device });
  if (!device) throw new Refusal("unauthorized", "This device was signed out.");
  return device.userId;
}

/** A token works until a later one has been used, so a lost reply does no harm. After that, it must be a stolen copy. */
export async function refreshTokens(context: Context, refreshToken: string): Promise<Tokens> {
  const claims = await claimsOf(context, "refresh", refreshToken);
  if (!claims) throw new Refusal("refresh_refused", "The refresh token is invalid or has expired.");
  const { sub, device, generation } = claims;
  const renewed = await context.db
    .update(devices)
    .set({ generation, expiresAtMs: context.now() + REFRESH_TOKEN_LIFETIME_MS })
    .where(and(eq(devices.id, device), lte(devices.generation, generation)))
    .returning();
  if (renewed.length) return signTokens(context, { sub, device, generation: generation + 1 });
  await context.db.delete(devices).where(eq(devices.id, device));
  throw new Refusal("refresh_refused", "This device was signed out.");
}

export async function signOut(context: Context, refreshToken: string): Promise<void> {
  const claims = await claimsOf(context, "refresh", refreshToken);
  if (claims) await context.db.delete(devices).where(eq(devices.id, claims.device));
}
