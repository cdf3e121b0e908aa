module.exports = {
  input: require.resolve("./src/styles/global.css"),
  configPath: require.resolve("./tailwind.config.js"),
  // The default of 14 would make every size on a phone an eighth smaller than its class says.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
