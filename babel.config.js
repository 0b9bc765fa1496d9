module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's generated migrations module imports .sql files as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
