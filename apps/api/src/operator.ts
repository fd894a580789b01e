import { Command } from 'commander';
import { afterRestore } from './commands/after-restore';
import { createClinicWithAdmin, inviteAdmin } from './commands/clinics';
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
  .command('create-clinic')
  .description('create a clinic, and invite its first admin by email')
  .requiredOption('--name <name>', 'the name that families see')
  .requiredOption('--phone <phone>', 'the number that families call')
  .requiredOption('--npi <npi>', 'its 10-digit National Provider Identifier')
  .requiredOption('--admin-name <name>', 'the first admin’s name')
  .requiredOption('--admin-email <email>', 'where to send the invitation')
  .action((options: unknown) =>
    runAndPrint((services, database) => createClinicWithAdmin({ ...services, database }, options)),
  );

program
  .command('invite-admin')
  .description('invite an admin to a clinic, as when the first invitation has expired')
  .requiredOption('--npi <npi>', 'the clinic’s NPI')
  .requiredOption('--admin-name <name>', 'the admin’s name')
  .requiredOption('--admin-email <email>', 'where to send the invitation')
  .action((options: unknown) =>
    runAndPrint((services, database) => inviteAdmin({ ...services, database }, options)),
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
