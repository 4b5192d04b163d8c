import { CERTIFICATE_NAME_MAX_LENGTH, certificateNameSchema, NAME_MIN_LENGTH } from "@lake-trail/core/contracts";
import { BlockList, isIPv6 } from "node:net";
import { z } from "zod";
import { OperatorError } from "./operator-error";

const DEFAULT_PORT = 8080;
const MIN_SECRET_LENGTH = 32;
/** Far longer than any query of the server takes, and as long as a phone waits for most replies. */
const DATABASE_TIMEOUT_MS = 15_000;

const PORT_ERROR = "must be a whole number from 0 to 65535";

/** A bare / or # would end the password early, and a part of it would be taken for the host. */
const ENCODED_PASSWORD = /^(?!\w+:\/\/[^?]*[/#][^?]*@)/;
const PASSWORD_ERROR = "must have its password percent-encoded, as %2F for / and %23 for #";

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(["loopback", "linklocal", "uniquelocal"]),
]);

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet("127.0.0.0", 8);
LOOPBACK.addAddress("::1", "ipv6");

/** Whether a host, as a setting or a URL names it, is this machine only. Any other name may lead anywhere. */
export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[(.*)\]$/, "$1").toLowerCase();
  return bare === "localhost" || LOOPBACK.check(bare, isIPv6(bare) ? "ipv6" : "ipv4");
}

const settingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number(PORT_ERROR).int(PORT_ERROR).min(0, PORT_ERROR).max(65_535, PORT_ERROR).default(DEFAULT_PORT),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .regex(ENCODED_PASSWORD, PASSWORD_ERROR)
    .optional(),
  SMTP_URL: z
    .string()
    .regex(ENCODED_PASSWORD, { error: PASSWORD_ERROR, abort: true })
    .pipe(z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" }))
    .optional(),
  MAIL_FROM: z.string().optional(),
  SERVER_SECRET: z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`).optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an http:// or https:// address", abort: true })
    .refine((url) => new URL(url).pathname === "/", "must have no path")
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(",").every((entry) => proxySchema.safeParse(entry.trim()).success),
      "must list IP addresses or ranges, or be loopback, linklocal or uniquelocal",
    )
    .optional(),
  OPERATOR_NAME: z
    .string()
    .trim()
    .refine(
      (name) => certificateNameSchema.safeParse(name).success,
      `must be one line of ${NAME_MIN_LENGTH} to ${CERTIFICATE_NAME_MAX_LENGTH} characters`,
    )
    .optional(),
  OPERATOR_CONTACT: z.string().optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"], "must be silent, error, warn or info").optional(),
});

const NEEDED_IN_PRODUCTION = ["DATABASE_URL", "SMTP_URL", "SERVER_SECRET", "PUBLIC_URL", "OPERATOR_CONTACT"] as const;

type Settings = z.infer<typeof settingsSchema>;

export interface Config {
  /** Real users and real coupons. Otherwise it is the demo, which has the simulator and takes mocked fixes. */
  production: boolean;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  databaseTimeoutMs: number;
  smtpUrl?: string;
  mailFrom: string;
  secret?: string;
  publicUrl?: string;
  /** The addresses whose X-Forwarded-For is believed. */
  trustProxy: string | false;
  /** Printed on certificates as their issuer. */
  operatorName?: string;
  operatorContact?: string;
  logLevel: string;
}

interface CommandLine {
  port?: string;
  dataDir: string;
  demo?: boolean;
}

/** A blank setting counts as unset. */
function parseSettings(env: NodeJS.ProcessEnv): Settings {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim())));
  if (parsed.success) return parsed.data;
  throw new OperatorError(parsed.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join("\n"));
}

/** The setting that shows a server to be meant for real users, so that none of them meets the demo by an oversight. */
function signOfProduction({ NODE_ENV, DATABASE_URL, SMTP_URL, HOST }: Settings): string | undefined {
  if (NODE_ENV === "production") return "NODE_ENV is production";
  if (DATABASE_URL) return "DATABASE_URL is set";
  if (SMTP_URL) return "SMTP_URL is set";
  return isLoopback(HOST) ? undefined : "HOST is beyond loopback";
}

function checkForProduction(settings: Settings, sign: string): void {
  const missing = NEEDED_IN_PRODUCTION.filter((name) => !settings[name]);
  if (missing.length) {
    throw new OperatorError(
      `Production mode needs these settings: ${missing.join(", ")}.\nIt is on because ${sign}. For a demo, add --demo.`,
    );
  }
  const { protocol, hostname } = new URL(settings.PUBLIC_URL!);
  if (protocol !== "https:" && !isLoopback(hostname)) {
    throw new OperatorError("PUBLIC_URL must start with https:// in production mode: codes and tokens travel there.");
  }
}

/** For a command that needs none of the server's other settings. */
export function readDatabaseUrl({ DATABASE_URL }: NodeJS.ProcessEnv): string | undefined {
  return parseSettings({ DATABASE_URL }).DATABASE_URL;
}

/** From the environment and the command line, which wins. */
export function readConfig(env: NodeJS.ProcessEnv, options: CommandLine): Config {
  const settings = parseSettings({ ...env, PORT: options.port ?? env.PORT });
  const sign = options.demo ? undefined : signOfProduction(settings);
  if (sign) checkForProduction(settings, sign);
  const production = sign !== undefined;

  const mailDomain = settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL).hostname : "localhost";
  return {
    production,
    host: settings.HOST,
    port: settings.PORT,
    dataDir: options.dataDir,
    databaseUrl: settings.DATABASE_URL,
    databaseTimeoutMs: DATABASE_TIMEOUT_MS,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM ?? `Lake Trail Tracker <no-reply@${mailDomain}>`,
    secret: settings.SERVER_SECRET,
    publicUrl: settings.PUBLIC_URL,
    // Production runs behind a proxy that ends TLS; without this, all users would share that proxy's limit.
    trustProxy: settings.TRUST_PROXY ?? (production && "loopback"),
    operatorName: settings.OPERATOR_NAME ?? (production ? undefined : "Lake Trail Demo"),
    operatorContact: settings.OPERATOR_CONTACT,
    logLevel: settings.LOG_LEVEL ?? (production ? "info" : "warn"),
  };
}
