import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  port: string;
  pid: number | undefined;
  /** The lines that it has printed so far. */
  output: readonly string[];
  /** Gives its exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Runs Node with `args`, and waits for it to log the port that it listens on. If it stops first,
 * this rejects with what it printed.
 */
export async function startServerProcess(
  args: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  // Only PostgreSQL's own variables are inherited, so that no real outside service can be switched on.
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|USER$|HOME$)/.test(name));
  const child = spawn(process.execPath, args, {
    env: { ...Object.fromEntries(inherited), CATALOGUE_URL: 'off', ...settings },
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const output: string[] = [];

  const port = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', (line) => {
        output.push(line);
        const logged = /"port":(\d+)/.exec(line)?.[1];
        if (logged) resolve(logged);
      });
    }
    child.on('close', (code) =>
      reject(new Error([`The server exited with ${code}:`, ...output].join('\n'))),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    pid: child.pid,
    output,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}
