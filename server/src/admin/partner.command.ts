import {
  PARTNER_STATUSES,
  type PartnerStatus,
} from '@pressrow/contract/earnings.type';
import { id } from '@pressrow/contract/field.schema';
import type { Command } from 'commander';
import Joi from 'joi';
import { listPartners, setPartnerStatus } from '../earnings/partner.queries';
import { parseInput } from '../platform/validation';
import { runCommand } from './run-command';

const partnerStatusSchema = Joi.object<{
  orgId: string;
  status: PartnerStatus;
}>({
  orgId: id.required(),
  status: Joi.string()
    .insensitive()
    .valid(...PARTNER_STATUSES)
    .required(),
});

export function registerPartnerCommands(program: Command): void {
  const partner = program
    .command('partner')
    .description('manage the partners programme');

  partner
    .command('set')
    .description('set an organisation’s partner status')
    .requiredOption('--org-id <id>', 'see `partner list`')
    .requiredOption('--status <status>', PARTNER_STATUSES.join(', '))
    .action(options => {
      const { orgId, status } = parseInput(partnerStatusSchema, options);
      return runCommand(({ db }) => setPartnerStatus(db, orgId, status));
    });

  partner
    .command('list')
    .description('print every organisation’s id, status and payout details')
    .action(() => runCommand(({ db }) => listPartners(db)));
}
