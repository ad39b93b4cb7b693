import path from 'node:path';
import { timeZone } from '@pressrow/contract/sports.schema';
import { Option, type Command } from 'commander';
import Joi from 'joi';
import { parseInput } from '../platform/validation';
import { importAthletes } from './import/athlete-import';
import { DATE_ORDERS, type DateOptions } from './import/date-parser';
import { importEarnings } from './import/earnings-import';
import { importMatches } from './import/match-import';
import { runCommand } from './run-command';

const dateOptionsSchema = Joi.object<DateOptions>({
  timeZone,
  dateOrder: Joi.string(),
});

const dateOrderOption = new Option(
  '--date-order <order>',
  'how to read a date such as 01/02/2027',
).choices(DATE_ORDERS);

/** `npm run` changes the working directory, and stores the caller's in INIT_CWD. */
function resolveFilePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

function addImportCommand(
  program: Command,
  subject: string,
  columnList: string,
): Command {
  return program
    .command(subject)
    .description(`import ${subject}`)
    .command('import')
    .description(`add or update ${subject} from a CSV file`)
    .argument('<file>', `columns: ${columnList}`, resolveFilePath);
}

export function registerImportCommands(program: Command): void {
  addImportCommand(program, 'matches', 'id, competition, home, away, starts_at')
    .option(
      '--time-zone <zone>',
      'the zone of times that have none, such as Europe/London',
    )
    .addOption(dateOrderOption)
    .action((filePath, options) =>
      runCommand(({ db }) =>
        importMatches(db, filePath, parseInput(dateOptionsSchema, options)),
      ),
    );

  addImportCommand(
    program,
    'athletes',
    'id, name, and optionally match_id, headshot',
  ).action(filePath => runCommand(({ db }) => importAthletes(db, filePath)));

  addImportCommand(
    program,
    'earnings',
    'org_id, month, amount, currency, status',
  )
    .addOption(dateOrderOption)
    .action((filePath, options) =>
      runCommand(({ db }) =>
        importEarnings(db, filePath, parseInput(dateOptionsSchema, options)),
      ),
    );
}
