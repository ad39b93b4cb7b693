import type { Command } from 'commander';

export function registerPartnerCommands(_program: Command): void {}
