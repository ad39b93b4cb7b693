import type { Command } from 'commander';

export function registerStaffCommands(_program: Command): void {}
