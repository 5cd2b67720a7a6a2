import { createApp } from '@poker-journal/server/app';
import { closeOnSignal } from '@poker-journal/server/shutdown';
import { insertSamplePromoCodes, startConsoleMailer } from './accountSetup.ts';
import { allowLocalOrigins } from './allowLocalOrigins.ts';
import { addFakeAppleRoutes } from './apple/fakeAppleRoutes.ts';
import { openOrCreateDatabase } from './databases.ts';
import { createDevDependencies } from './dependencies.ts';

const DEFAULT_PORT = 3000;

const connection = await openOrCreateDatabase().catch((error: NodeJS.ErrnoException) => {
  const reason = error.message || error.code;
  console.error(`The server is not running: cannot open PostgreSQL at DATABASE_URL (${reason}).`);
  process.exit(1);
});

await insertSamplePromoCodes(connection.database);

const mailer = await startConsoleMailer();
const dependencies = await createDevDependencies(connection);
const app = createApp({ ...dependencies, mailer });
allowLocalOrigins(app);
addFakeAppleRoutes(app, dependencies.fakeApple);
app.addHook('onClose', mailer.closeServer);
app.addHook('onClose', connection.closeConnection);
closeOnSignal(app);

const port = Number(process.env.PORT || DEFAULT_PORT);
console.log(`Server: ${await app.listen({ host: '127.0.0.1', port })}`);
