// The one source of colour, for Tailwind's classes and Paper's theme. Every text and ground pair reaches 7:1.

const light = {
  ink: "#181818",
  muted: "#42424d",
  page: "#f2f2f2",
  card: "#ffffff",
  soft: "#e6e6e9",
  divider: "#e7e7e7",
  outline: "#71717a",
  bar: "#181818",
  onBar: "#ffffff",
  onBarMuted: "#c4c4cc",
  primary: "#181818",
  onPrimary: "#ffffff",
  accent: "#facc15",
  onAccent: "#181818",
  good: "#14532d",
  goodGround: "#dcfce7",
  waiting: "#713f12",
  waitingGround: "#fef9c3",
  bad: "#7f1d1d",
  badGround: "#fee2e2",
};

const dark = {
  ...light,
  ink: "#f4f4f5",
  muted: "#cfcfd6",
  page: "#101012",
  card: "#1f1f23",
  soft: "#303036",
  divider: "#38383f",
  outline: "#9a9aa3",
  bar: "#000000",
  primary: "#f4f4f5",
  onPrimary: "#181818",
  good: "#bbf7d0",
  goodGround: "#0f3a20",
  waiting: "#fef08a",
  waitingGround: "#43290b",
  bad: "#fecaca",
  badGround: "#551414",
};

export const palettes = { light, dark };
