module.exports = (api) => ({
  // NativeWind's transform injects an import that jest.mock factories may not reference.
  presets: api.env('test')
    ? ['babel-preset-expo']
    : [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
});
