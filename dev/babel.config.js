// zustand's browser build reads `import.meta`, which Metro's script bundles do not support.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
