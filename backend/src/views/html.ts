/** Markup that is safe to send. Only `html` makes it. */
export interface Html {
  readonly markup: string;
}

type Content = Html | string | number | undefined | readonly Content[];

function markupOf(content: Content): string {
  if (content === undefined) return "";
  if (typeof content !== "object") return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return "markup" in content ? content.markup : content.map(markupOf).join("");
}

/** A template tag that escapes every value put into it, except what it made itself. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: String.raw({ raw: parts }, ...contents.map(markupOf)) };
}

/** The app's light theme, for pages and mail. */
export const PALETTE = {
  ground: "#EAF0F2",
  card: "#FFFFFF",
  primary: "#0B5560",
  text: "#132227",
  muted: "#465A62",
  line: "#CFDADE",
  tint: "#CFE7EA",
  danger: "#AE2330",
} as const;
