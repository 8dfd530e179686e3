/**
 * Metro's own minifier, with one order of short names for all modules. Terser would choose an order
 * for each, and a script whose modules look alike compresses better.
 */
const minify = require('metro-minify-terser');

const LETTERS = 'etnoriaslucdfphmgbyvwxkjqzETNORIASLUCDFPHMGBYVWXKJQZ';

function nameAt(index) {
  const rest = Math.floor(index / LETTERS.length);
  return LETTERS[index % LETTERS.length] + (rest ? nameAt(rest - 1) : '');
}

module.exports = ({ config, ...source }) =>
  minify({
    ...source,
    // Metro has already shortened a module's parameters, each in its own way.
    reserved: [],
    config: {
      ...config,
      mangle: { ...config.mangle, nth_identifier: { get: nameAt } },
      // A browser compiles a function in brackets while the script downloads, instead of reading it twice.
      output: { ...config.output, quote_style: 0, wrap_func_args: true },
    },
  });
