import { codeSchema, emailSchema, idSchema, type Language, languageSchema, Refusal } from "@lake-trail/core/contracts";
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { randomUUID } from "node:crypto";
import type { Config } from "../config";
import { eraseUser } from "../services/accounts";
import { findCertificate } from "../services/certificates";
import type { Context } from "../services/context";
import { mailCode, spendCode } from "../services/mailed-codes";
import { VERIFY_PATH } from "../services/records";
import { deletedPage, deletionPage } from "../views/deletion";
import type { Html } from "../views/html";
import { DELETION_PATH, PRIVACY_PATH } from "../views/page";
import { privacyPage } from "../views/privacy";
import { noCertificatePage, verificationPage } from "../views/verification";
import { networkOf } from "./endpoint";
import { refuse } from "./errors";

const UNLISTED = { schema: { hide: true } };

/** By `?lang`, else whichever of the two the browser names first. */
function languageOf(request: FastifyRequest): Language {
  const accepted = request.headers["accept-language"]?.match(/(?<![\w-])(en|hu)\b/)?.[1];
  return languageSchema.catch("en").parse((request.query as { lang?: unknown }).lang ?? accepted);
}

function show(reply: FastifyReply, { markup }: Html): string {
  reply.type("text/html; charset=utf-8").header("cache-control", "no-store");
  return markup;
}

/** The form keeps it, so that a double click or a reload is told "deleted" again. */
const keyOf = (form: URLSearchParams): string => idSchema.safeParse(form.get("key")).data ?? randomUUID();

async function answerDeletionForm(context: Context, request: FastifyRequest, form: URLSearchParams): Promise<Html> {
  const language = languageOf(request);
  const email = emailSchema.safeParse(form.get("email")).data;
  if (!email) throw new Refusal("invalid_request", "This is not an e-mail address.");
  if (!form.has("code")) {
    await mailCode(context, { purpose: "deleteAccount", email, language, network: networkOf(request) });
    return deletionPage(language, { step: "code", email, key: keyOf(form) });
  }
  const code = codeSchema.safeParse(form.get("code")).data;
  if (!code) throw new Refusal("invalid_request", "This is not a code.");
  await spendCode(context, "deleteAccount", { email, code, idempotencyKey: keyOf(form) });
  await eraseUser(context, email);
  return deletedPage(language);
}

/** What people open in a browser. It takes forms in place of JSON, so it needs a scope of its own. */
export function servePages(app: FastifyInstance, context: Context, { operatorName, operatorContact }: Config): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/x-www-form-urlencoded", { parseAs: "string" }, (_, text, done) =>
    done(null, new URLSearchParams(text as string)),
  );

  app.get<{ Params: { token?: string } }>(`${VERIFY_PATH}/:token?`, UNLISTED, async (request, reply) => {
    const certificate = await findCertificate(context, request.params.token ?? "");
    const language = languageOf(request);
    reply.header("x-robots-tag", "noindex").code(certificate ? 200 : 404);
    return show(
      reply,
      certificate ? verificationPage(language, certificate, operatorName) : noCertificatePage(language),
    );
  });

  app.get(PRIVACY_PATH, UNLISTED, async (request, reply) =>
    show(reply, privacyPage(languageOf(request), operatorContact)),
  );

  app.get(DELETION_PATH, UNLISTED, async (request, reply) =>
    show(reply, deletionPage(languageOf(request), { step: "email", email: "" })),
  );
  app.post<{ Body?: URLSearchParams }>(DELETION_PATH, UNLISTED, async (request, reply) => {
    const form = request.body ?? new URLSearchParams();
    const answer = await answerDeletionForm(context, request, form).catch((error: FastifyError) =>
      deletionPage(languageOf(request), {
        step: form.has("code") ? "code" : "email",
        email: form.get("email") ?? "",
        key: keyOf(form),
        refused: refuse(error, request, reply).code,
      }),
    );
    return show(reply, answer);
  });
}
