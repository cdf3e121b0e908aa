/** A feature is `{ routes, tasks }`: a Fastify plugin, and optionally a function from the app to its background tasks. */
export const FEATURES = [
  //
];
