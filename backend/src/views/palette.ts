/** The app's light theme, for pages and mail. */
export const PALETTE = {
  ground: "#EAF0F2",
  card: "#FFFFFF",
  primary: "#0B5560",
  text: "#16262B",
  muted: "#4F6269",
  line: "#D3DEE2",
  danger: "#A8231B",
} as const;
