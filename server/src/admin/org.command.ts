import { email, line } from '@pressrow/contract/field.schema';
import { TEXT_LIMITS } from '@pressrow/contract/limits';
import type { Command } from 'commander';
import Joi from 'joi';
import { sendQueuedMail } from '../platform/mail-queue';
import type { Platform } from '../platform/platform.type';
import { parseInput } from '../platform/validation';
import {
  createOrganisation,
  type NewOrganisation,
} from '../team/organisation.service';
import { runCommand } from './run-command';

const newOrganisationSchema = Joi.object<NewOrganisation>({
  name: line({ min: 1, max: TEXT_LIMITS.name }).required(),
  ownerEmail: email.required(),
});

async function createAndInvite(
  platform: Platform,
  options: unknown,
): Promise<object> {
  const { orgId, inviteCode, mailId } = await createOrganisation(
    platform,
    parseInput(newOrganisationSchema, options),
  );
  await sendQueuedMail(platform, mailId).catch((error: Error) => {
    console.error(
      `The invite was not mailed (${error.message}). A running server retries it for two days.`,
    );
  });
  return { orgId, inviteCode };
}

export function registerOrgCommands(program: Command): void {
  program
    .command('org')
    .description('manage organisations')
    .command('create')
    .description('create an organisation and mail its owner an invite')
    .requiredOption('--name <name>', 'the name that readers see')
    .requiredOption('--owner-email <email>')
    .action(options =>
      runCommand(platform => createAndInvite(platform, options)),
    );
}
