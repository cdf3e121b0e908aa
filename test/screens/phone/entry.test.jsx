import NetInfo from "@react-native-community/netinfo";
import { act, render, screen } from "@testing-library/react-native";
import axios from "axios";
import { registerRootComponent } from "expo";
import { router } from "expo-router";
import "../../../index";
import { createSignInReply, tap, type } from "../support/renderApp";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: async () => require("../../support/sqlite.js").openSqlite() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));
jest.mock("react-native-webview", () => ({ WebView: require("react-native").View }));
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));

const SERVER_ADDRESS = "https://app.example.com";
const [[RootComponent]] = registerRootComponent.mock.calls;

async function launchAndEnterAddress(address) {
  render(<RootComponent />);
  await screen.findAllByRole("button");
  // expo-router keeps the previous test's navigation state in a module-level store.
  await act(async () => router.dismissTo("/sign-in"));
  await tap("Enter server address");
  await type("Server address", address);
  await tap("Save address");
}

test("the shipped entry rejects a plain HTTP server address", async () => {
  await launchAndEnterAddress("http://app.example.com");

  expect(await screen.findByText(/https/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Password")).toBeNull();
});

test("the shipped entry signs in to an empty app and contacts only its server", async () => {
  const repliesByPath = {
    "/auth/options": { service: "voltdocket", mobileNumbers: false },
    "/auth/login": createSignInReply(),
  };
  const requestedAddresses = new Set();
  axios.defaults.adapter = async ({ baseURL, url }) => {
    requestedAddresses.add(baseURL);
    if (!repliesByPath[url]) return { status: 503, headers: {} };
    return { status: 200, headers: { "content-type": "application/json" }, data: JSON.stringify(repliesByPath[url]) };
  };

  await launchAndEnterAddress(SERVER_ADDRESS);
  await type(/^Email/, "tom@example.com");
  await type("Password", "three green fuses");
  await tap("Sign in");

  expect(await screen.findByText("No jobs today – create one or sync")).toBeOnTheScreen();
  expect([...requestedAddresses]).toEqual([SERVER_ADDRESS]);
});

test("NetInfo's reachability request to a third-party host is disabled", () => {
  const [[configuration]] = NetInfo.configure.mock.calls;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
