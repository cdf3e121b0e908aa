import cors from "@fastify/cors";
import fastifyPlugin from "fastify-plugin";
import { printRoute } from "./print.js";

const allowLocalPages = fastifyPlugin(async (app) => {
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: "*",
    maxAge: 3600,
  });
});

/** What the server needs for the app in a browser, and never for a phone. */
export const previewPlugins = [allowLocalPages, printRoute];
