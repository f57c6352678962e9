module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites react-native-paper imports so that a bundle holds only the components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
