export const TONES = {
  neutral: { ground: "bg-soft", color: "ink", icon: "information-outline" },
  good: { ground: "bg-goodGround", color: "good", icon: "check-circle" },
  waiting: { ground: "bg-waitingGround", color: "waiting", icon: "information" },
  bad: { ground: "bg-badGround", color: "bad", icon: "alert-circle" },
  running: { ground: "bg-accent", color: "onAccent", icon: "timer-outline" },
};
