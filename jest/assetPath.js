/** In Node tests an imported font or image is its path on disk. */
module.exports = { process: (_source, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }) };
