export default {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
};
