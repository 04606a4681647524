import { execFileSync } from 'node:child_process';
import { SERVER_BINARY, SERVER_DIRECTORY } from './paths';

/** Compiles the server's dev entry once, before a test run. */
export default function buildServer() {
  execFileSync(
    'go',
    ['build', '-buildvcs=false', '-o', SERVER_BINARY, './dev'],
    {
      cwd: SERVER_DIRECTORY,
      stdio: 'inherit',
    },
  );
}
