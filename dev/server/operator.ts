import { runCommand } from '@pfs/server/operator-commands';
import { runProgram } from '@pfs/server/program';
import { ensureDevDatabase } from './dev-database';

runProgram(async () => {
  console.log(await runCommand(await ensureDevDatabase(), process.argv.slice(2)));
});
