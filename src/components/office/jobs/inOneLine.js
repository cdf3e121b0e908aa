export const inOneLine = (...parts) => parts.filter(Boolean).join(" · ");
