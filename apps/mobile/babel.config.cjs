module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Jest runs CommonJS, in which `import()` does not work. Metro handles it itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
