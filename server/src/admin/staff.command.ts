import { personName } from '@pressrow/contract/account.schema';
import { email } from '@pressrow/contract/field.schema';
import type { Command } from 'commander';
import Joi from 'joi';
import { parseInput } from '../platform/validation';
import {
  addStaffAccount,
  removeStaffAccess,
  type NewStaffAccount,
} from '../support/staff.service';
import { runCommand } from './run-command';

const addOptionsSchema = Joi.object<NewStaffAccount>({
  email: email.required(),
  name: personName.required(),
});
const removeOptionsSchema = Joi.object<{ email: string }>({
  email: email.required(),
});

export function registerStaffCommands(program: Command): void {
  const staffCommand = program
    .command('staff')
    .description('manage support staff');

  staffCommand
    .command('add')
    .description('give someone the support inbox, and mail them a sign-in link')
    .requiredOption('--email <email>')
    .requiredOption('--name <name>', 'the name that newsrooms see on replies')
    .action(options =>
      runCommand(platform =>
        addStaffAccount(platform, parseInput(addOptionsSchema, options)),
      ),
    );

  staffCommand
    .command('remove')
    .description('take the support inbox away from someone')
    .requiredOption('--email <email>')
    .action(options =>
      runCommand(platform =>
        removeStaffAccess(
          platform,
          parseInput(removeOptionsSchema, options).email,
        ),
      ),
    );
}
