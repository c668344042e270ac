module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      // It declares that it has no side effects, and its index would run all of it at launch.
      test: (file) => /node_modules[\\/]react-native-web[\\/]/.test(file),
      plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
    },
  ],
};
