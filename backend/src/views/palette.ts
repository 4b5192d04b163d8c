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
