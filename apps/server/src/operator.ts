import { runCommand } from './operator-commands';
import { runProgram } from './program';
import { DATABASE_URL } from './settings/core-settings';
import { readSettings } from './settings/read-settings';

runProgram(async () => {
  const settings = readSettings(process.env, { DATABASE_URL });
  console.log(await runCommand(settings.DATABASE_URL, process.argv.slice(2)));
});
