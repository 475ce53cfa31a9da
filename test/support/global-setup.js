const { execSync } = require('node:child_process');

module.exports = function buildTestInputs() {
  // A zone with daylight saving, so that date logic meets 23- and 25-hour days.
  process.env.TZ = 'Europe/Berlin';
  execSync('npm run --silent build:messages && npx tsx test/support/build-sample-corpus.ts', {
    stdio: 'pipe',
  });
};
