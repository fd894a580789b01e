import { Command } from 'commander';
import { afterRestore } from './commands/after-restore';
import { recordPayment } from './commands/record-payment';
import type { Database } from './db/database';
import { runProgram } from './run-program';
import type { Services } from './services/services';

function runAndPrint(
  command: (services: Services, database: Database) => Promise<string>,
): Promise<void> {
  return runProgram(async (services, database) => console.log(await command(services, database)));
}

const program = new Command('npm run operator --').description(
  'Tasks for whoever runs the Smidgen server. They take the same settings as the server.',
);

program
  .command('record-payment')
  .description('add one paid period to a family’s subscription')
  .requiredOption('--email <email>', 'the account’s email')
  .requiredOption('--plan <plan>', 'what was paid for: monthly or yearly')
  .action((options: unknown) => runAndPrint((services) => recordPayment(services, options)));

program
  .command('after-restore')
  .description('run once after restoring a backup, before the server starts')
  .action(() => runAndPrint((_services, database) => afterRestore(database)));

await program.parseAsync();
