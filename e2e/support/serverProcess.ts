import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = 'server';

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the server's Python without Poetry in between, so that a signal reaches the process. */
export async function createPythonRunner(variables: Record<string, string>) {
  const options = {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...variables, PYTHONUNBUFFERED: '1' },
  };
  const runFile = promisify(execFile);
  const { stdout } = await runFile('poetry', ['env', 'info', '--executable'], options);
  const pythonPath = stdout.trim();

  function startModule(...moduleArguments: string[]) {
    const child = spawn(pythonPath, ['-m', ...moduleArguments], options);
    const exit = once(child, 'exit');
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (output += chunk));
    }
    return {
      getOutput: () => output,
      suspend: () => child.kill('SIGSTOP'),
      async stop(signal: NodeJS.Signals) {
        child.kill(signal);
        await exit;
      },
    };
  }

  return {
    startModule,
    /** Rejects, with the module's error output, unless it exits with 0. */
    runModule: (...moduleArguments: string[]) =>
      runFile(pythonPath, ['-m', ...moduleArguments], options),
  };
}
