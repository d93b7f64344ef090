import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { TEST_PASSWORD } from './accounts';
import { isDemoLoaded, loadDemo } from './demo/loadDemo';
import { demoLogins } from './demo/logins';

const port = Number(process.env.PORT ?? 8080);
const apiUrl = `http://localhost:${port}`;
const serverDirectory = path.resolve(__dirname, '../server');
const serverBinary = path.join(__dirname, '.expo', process.platform === 'win32' ? 'devserver.exe' : 'devserver');

/** Starts a process that lives exactly as long as this one. */
function startProcess(command: string, parameters: string[], directory: string) {
  const child = spawn(command, parameters, { cwd: directory, stdio: 'inherit' });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
}

async function waitForServer() {
  while (
    !(await fetch(`${apiUrl}/ready`).then(
      (response) => response.ok,
      () => false,
    ))
  )
    await sleep(200);
}

async function startDevelopment() {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  // A built binary, unlike `go run`, receives the signal that stops it.
  const build = spawnSync('go', ['build', '-o', serverBinary, './cmd/devserver'], {
    cwd: serverDirectory,
    stdio: 'inherit',
  });
  if (build.status !== 0) throw new Error('Cannot build the server. Is Go installed?');
  startProcess(serverBinary, ['-port', String(port)], serverDirectory);
  await waitForServer();

  if (!(await isDemoLoaded(apiUrl))) {
    console.log('Loading the demo nursery…');
    await loadDemo(apiUrl);
  }
  console.log(
    `\nServer: ${apiUrl}\nBrowser preview: http://localhost:${port + 1}\n\nTest logins, password ${TEST_PASSWORD}:`,
  );
  for (const { username, description } of demoLogins) console.log(`  ${username.padEnd(8)}${description}`);
  startProcess(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', String(port + 1)], __dirname);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
