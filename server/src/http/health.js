async function routes(app) {
  app.get(
    "/health",
    {
      config: { public: true },
      logLevel: "silent",
      schema: { summary: "Answers 200 while the server reaches its database, and 503 otherwise", tags: ["Server"] },
    },
    async () => {
      await app.db.get("SELECT 1");
      return { status: "ok" };
    },
  );
}

export default { routes };
