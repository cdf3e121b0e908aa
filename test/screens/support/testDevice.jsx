import { randomUUID } from "node:crypto";
import { useImperativeHandle } from "react";
import { View } from "react-native";
import { scribble } from "../../support/sampleReport.js";
import { openSqlite } from "../../support/sqlite.js";

function SignaturePad({ ref, label, onDraw }) {
  useImperativeHandle(ref, () => ({ clear: () => {}, read: async () => scribble() }));
  return <View testID="signaturePad" aria-label={label} onDraw={onDraw} />;
}

function filesInMemory() {
  const stored = new Map();
  const toFile = (name, bytes) => ({
    name,
    size: bytes.length,
    read: async (at, length) => bytes.slice(at, at + length),
  });
  return {
    write: async (name, bytes) => void stored.set(name, toFile(name, bytes)),
    open: async (name) => stored.get(name) ?? null,
    remove: async (name) => void stored.delete(name),
    pick: jest.fn(async () => []),
  };
}

/** A phone with no reception. Its databases outlast being closed, as files would. */
export function createTestDevice({ language = "en", ...overrides } = {}) {
  const databases = new Map();
  return {
    name: "Test phone",
    defaultServerAddress: "https://server.invalid",
    isAllowedAddress: () => true,
    languageTags: () => [{ en: "en-GB", de: "de-DE" }[language]],
    randomId: () => randomUUID(),
    async openDatabase(name) {
      if (!databases.has(name)) databases.set(name, { ...openSqlite(), closeAsync: async () => {} });
      return databases.get(name);
    },
    connectivity: {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    },
    files: filesInMemory(),
    print: { toPdf: jest.fn(async (html) => new TextEncoder().encode(html)) },
    sharing: { share: jest.fn(async () => {}) },
    haptics: { confirm: jest.fn(async () => {}) },
    notifications: { askPermission: jest.fn(async () => {}), notify: jest.fn(async () => {}) },
    SignaturePad,
    ...overrides,
  };
}
