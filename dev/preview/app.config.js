module.exports = {
  name: 'Energy Document Version Control (preview)',
  slug: 'preview',
  platforms: ['web'],
  // Absolute, because Expo resolves `favicon` against the working directory.
  web: { favicon: require.resolve('../../assets/icon.png') },
};
