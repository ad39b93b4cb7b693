import { Command } from 'commander';
import { registerImportCommands } from './import.command';
import { registerOrgCommands } from './org.command';
import { registerPartnerCommands } from './partner.command';
import { registerStaffCommands } from './staff.command';

const program = new Command('admin').description(
  'Operator commands for a Pressrow server',
);
registerOrgCommands(program);
registerStaffCommands(program);
registerImportCommands(program);
registerPartnerCommands(program);

await program
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
