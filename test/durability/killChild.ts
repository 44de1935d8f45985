// Usage: killChild.ts SCENARIO_NAME ROOT_DIRECTORY. Prints the confirmed step count, one per line.
import fs from 'node:fs';

import { runScenario } from './killScenarios';

const [scenarioName, rootDirectory] = process.argv.slice(2);

// The write is synchronous, so a kill cannot lose a buffered confirmation.
void runScenario(scenarioName, rootDirectory, (confirmedCount) => {
  fs.writeSync(process.stdout.fd, `${confirmedCount}\n`);
});
