/** Makes an imported font or picture evaluate to its file's path, from which a test can read it. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
