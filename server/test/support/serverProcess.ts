import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from './waitUntil';

/** Runs a server in a child process. The parameters are those of `spawn`. */
export const spawnServer = (command, args, options) => {
  const child = spawn(command, args, options);
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  let isClosed = false;
  const closed = once(child, 'close').finally(() => (isClosed = true));

  /** Returns the URL of the `host:port` that the server logs after `prefix`. */
  const waitForUrl = async (prefix = 'Listening on') => {
    const [, address] = await waitUntil(() => {
      if (isClosed) {
        throw new Error(`The server exited:\n${output}`);
      }
      return output.match(`${prefix} ([0-9.:]+)"`);
    });
    return `http://${address}`;
  };

  return {
    waitForUrl,
    isRunning: () => !isClosed,
    /** Sends `signal`, and returns the exit code. */
    kill: async signal => {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
};
