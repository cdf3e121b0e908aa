import { ExpoRoot } from "expo-router";
import { DeviceContext } from "@/contexts/DeviceContext";
import "@/styles/global.css";

const routes = require.context("./app");
const ROUTER_CONFIG = { sitemap: false };

/** An entry point hands in the `device`: everything that only a phone can do. */
export default function App({ device }) {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} config={ROUTER_CONFIG} />
    </DeviceContext>
  );
}
