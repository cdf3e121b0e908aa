const path = require("node:path");

/** A Babel plugin. Only Metro has `require.context`, so Jest reads the routes with expo-router's test version. */
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!call.get("callee").matchesPattern("require.context") || filename.includes("node_modules")) return;
      const folder = types.stringLiteral(path.resolve(path.dirname(filename), call.node.arguments[0].value));
      call.replaceWith(template.expression.ast`require("expo-router/testing-library").getMockContext(${folder})`);
    },
  },
});
