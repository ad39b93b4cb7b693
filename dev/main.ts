import { existsSync } from 'node:fs';
import { runBackend } from './launch/backend-process';
import {
  databaseName,
  devDatabaseUrl,
  prepareDatabase,
} from './launch/database';
import { startMailbox } from './launch/mailbox';
import { servePage } from './launch/page-server';
import { checkFree, foldersOf, placesFrom } from './launch/places';
import { SetupError } from './launch/setup-error';
import { LOGINS, PASSWORD } from './sample/logins';

async function launch(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const places = placesFrom(process.env);
  const database = devDatabaseUrl(process.env);
  const folders = foldersOf(databaseName(database));
  await checkFree(places);
  await prepareDatabase(database);

  const mailbox = await startMailbox();
  const { watcher } = await servePage(places, mailbox, folders.cache);
  await runBackend(
    {
      ...process.env,
      DATABASE_URL: database.href,
      MEDIA_DIR: folders.media,
      SMTP_URL: mailbox.smtpUrl,
    },
    watcher,
  );

  console.log(`\nPressrow is running at ${places.page.url}\n`);
  for (const { role, email } of Object.values(LOGINS)) {
    console.log(`  ${role.padEnd(11)}${email.padEnd(28)}${PASSWORD}`);
  }
  console.log();
}

await launch().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
