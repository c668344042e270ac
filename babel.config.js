/** Each declares that it has no side effects, and has an index that would run all of it at launch. */
const RUN_ON_USE = /node_modules[\\/](react-native-web|es-toolkit)[\\/]/;

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      test: (file) => RUN_ON_USE.test(file),
      plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
    },
  ],
};
