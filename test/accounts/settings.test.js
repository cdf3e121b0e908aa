import assert from "node:assert/strict";
import { test } from "node:test";
import { readSenderSettings, readSettings } from "@voltdocket/server/settings";

const MAIL_SETTINGS = { SMTP_URL: "smtps://mail.example.com", MAIL_FROM: "app@example.com" };

const readGatewayUrl = (url) => readSenderSettings({ ...MAIL_SETTINGS, SMS_GATEWAY_URL: url }).smsGatewayUrl;

test("SMS_GATEWAY_URL refuses plain HTTP to a remote host", () => {
  assert.throws(() => readGatewayUrl("http://sms.example.com/send"), /SMS_GATEWAY_URL: It must use https/);
});

test("SMS_GATEWAY_URL accepts HTTPS, and plain HTTP on loopback", () => {
  for (const url of ["https://sms.example.com/send", "http://localhost:8080/send"]) {
    assert.equal(readGatewayUrl(url), url);
  }
});

test("a malformed SMS_GATEWAY_URL is reported by its name", () => {
  assert.throws(() => readGatewayUrl("sms.example.com"), /^Error: SMS_GATEWAY_URL: It must be a whole address[^\n]*$/);
});

test("by default the server listens on loopback and trusts only a proxy there", () => {
  const { host, trustedProxies } = readSettings({ DATABASE_URL: "postgres://" });

  assert.deepEqual({ host, trustedProxies }, { host: "127.0.0.1", trustedProxies: "loopback" });
});
