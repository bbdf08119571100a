import type { Db } from './db/database';
import { withMigratedDatabase } from './db/migrate';
import { answerReportsCommand } from './features/assistant/reports';
import { endReviewerCommand, startReviewerCommand } from './features/auth/reviewers';
import { endProCommand, grantProCommand } from './features/billing/commands';
import {
  closeReportsCommand,
  entriesCommand,
  importCommand,
  reportsCommand,
  withdrawCommand,
  withdrawImportCommand,
} from './features/catalogue/commands';

interface Command {
  usage: string;
  run: (db: Db, args: string[]) => Promise<string>;
}

const COMMANDS: [words: string[], Command][] = [
  [['pro', 'grant'], grantProCommand],
  [['pro', 'end'], endProCommand],
  [['reviewer', 'start'], startReviewerCommand],
  [['reviewer', 'end'], endReviewerCommand],
  [['catalogue-import'], importCommand],
  [['catalogue-entries'], entriesCommand],
  [['catalogue-withdraw'], withdrawCommand],
  [['catalogue-withdraw-import'], withdrawImportCommand],
  [['catalogue-reports'], reportsCommand],
  [['catalogue-close-reports'], closeReportsCommand],
  [['answer-reports'], answerReportsCommand],
];

/** Gives what to tell the operator. */
export async function runCommand(databaseUrl: string, args: string[]): Promise<string> {
  const found = COMMANDS.find(([words]) => words.every((word, index) => word === args[index]));
  if (!found) {
    const usages = COMMANDS.map(([words, { usage }]) => `  ${words.join(' ')} ${usage}`);
    throw new Error(['Give one of these commands:', ...usages].join('\n'));
  }

  const [words, command] = found;
  return withMigratedDatabase(databaseUrl, (db) => command.run(db, args.slice(words.length)));
}
