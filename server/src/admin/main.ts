import { Command } from 'commander';
import { registerOrgCommands } from './org.command';

const program = new Command('admin').description(
  'Operator commands for a Pressrow server',
);
registerOrgCommands(program);

await program
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
