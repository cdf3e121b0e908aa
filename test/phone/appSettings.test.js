import assert from "node:assert/strict";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { spawnExpo } from "../../dev/expo.js";

// What app.json and every plugin would write into the native projects.
const { _internal } = await json(spawnExpo(["config", "--type", "introspect", "--json"], {}, "pipe").stdout);
const { android, ios } = _internal.modResults;
const { manifest } = android.manifest;

test("the Android app's own manifest asks only for the network and vibration", () => {
  const kept = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  assert.deepEqual(kept.map(({ $ }) => $["android:name"]).sort(), [
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
  ]);
});

test("Android keeps the app's data out of its cloud backup", () => {
  assert.equal(manifest.application[0].$["android:allowBackup"], "false");
});

test("neither system lets the app use plain HTTP on the internet", () => {
  assert.equal(manifest.application[0].$["android:usesCleartextTraffic"], undefined);
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test("the iOS app has no entitlement, background mode or usage request", () => {
  assert.deepEqual(ios.entitlements, {});
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key)),
    [],
  );
});
