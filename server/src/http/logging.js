/** Logs name what happened and hold nothing that was sent: no header, query, body or database row. */
export const loggerOptions = (level) => ({
  level,
  serializers: {
    req: (request) => ({ method: request.method, path: request.url.split("?")[0], ip: request.ip }),
    err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack }),
  },
});
