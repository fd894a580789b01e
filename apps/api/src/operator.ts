import { Command } from 'commander';
import type { PortalServices } from './clinic/context';
import { deleteAccount, findAccounts, unlockAccount } from './commands/accounts';
import { afterRestore } from './commands/after-restore';
import { createClinicWithAdmin, inviteAdmin, listClinics } from './commands/clinics';
import { recordPayment, undoPayment } from './commands/payments';
import { runProgram } from './run-program';

/** Returns the text to print. */
type Task = (services: PortalServices, options: unknown) => Promise<string>;

function running(task: Task): (options: unknown) => Promise<void> {
  return (options) =>
    runProgram(async (services, database) => {
      console.log(await task({ ...services, database }, options));
    });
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
  .action(running(createClinicWithAdmin));

program
  .command('invite-admin')
  .description('invite an admin to a clinic, or make one of its staff an admin')
  .requiredOption('--npi <npi>', 'the clinic’s NPI')
  .requiredOption('--admin-name <name>', 'the admin’s name')
  .requiredOption('--admin-email <email>', 'where to send the invitation')
  .action(running(inviteAdmin));

program
  .command('list-clinics')
  .description('list the clinics, with their admins')
  .action(running(listClinics));

program
  .command('find-account')
  .description('show families’ accounts, without their patients’ names')
  .requiredOption('--email <email>', 'the email, or a part of it')
  .action(running(findAccounts));

program
  .command('unlock-account')
  .description('clear the failed tries of a family or a member of staff')
  .requiredOption('--email <email>', 'the email that they sign in with')
  .action(running(unlockAccount));

program
  .command('delete-account')
  .description('delete a family’s account, with its patients and their logs')
  .requiredOption('--email <email>', 'the account’s email')
  .option('--yes', 'delete it; without this, the account is only shown')
  .action(running(deleteAccount));

program
  .command('record-payment')
  .description('add one paid period to a family’s subscription')
  .requiredOption('--email <email>', 'the account’s email')
  .requiredOption('--plan <plan>', 'what was paid for: monthly or yearly')
  .action(running(recordPayment));

program
  .command('undo-payment')
  .description('take back the payment that was recorded last')
  .requiredOption('--email <email>', 'the account’s email')
  .action(running(undoPayment));

program
  .command('after-restore')
  .description('run once after restoring a backup, before the server starts')
  .action(running(({ database }) => afterRestore(database)));

await program.parseAsync();
