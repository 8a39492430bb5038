module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles the SQL files in src/db/migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
