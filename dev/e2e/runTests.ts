import { findChromium, runMain, runNodeTests } from '../native/tools';

runMain(() => {
  findChromium();
  if (!runNodeTests(__dirname)) process.exitCode = 1;
});
