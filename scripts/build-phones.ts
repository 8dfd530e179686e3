/** `npm run bundle:phones`: the iOS and Android bytecode, checked to hold only shipped code. */
import { assertOnlyShippedCode, PHONE_BUNDLES } from './bundles';
import { expoExport } from './expo';

// The Hermes compiler for Linux is built for x64 alone.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

expoExport([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  PHONE_BUNDLES,
  ...bytecode,
  ...process.argv.slice(2),
]);
assertOnlyShippedCode(PHONE_BUNDLES);
console.log(`Built ${PHONE_BUNDLES}/`);
