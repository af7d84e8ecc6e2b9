import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const readOutput = (program: string, ...args: string[]) =>
  execFileSync(program, args, { encoding: 'utf8' }).trim();

/** Creates and starts a PostgreSQL instance in a temporary directory, on `port` of 127.0.0.1. */
export async function createPostgresInstance(port: number) {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const directory = mkdtempSync(join(tmpdir(), 'sorrel-postgres-'));
  const dataDirectory = join(directory, 'data');
  const dumpPath = join(directory, 'sorrel.dump');

  // PostgreSQL refuses to run as root.
  const user =
    process.getuid() === 0
      ? { uid: Number(readOutput('id', '-u', 'postgres')), gid: Number(readOutput('id', '-g', 'postgres')) }
      : undefined;
  if (user) chownSync(directory, user.uid, user.gid);

  const runProgram = (program: string, ...args: string[]) =>
    promisify(execFile)(join(binaryDirectory, program), args, {
      ...user,
      cwd: directory,
      env: { LC_ALL: 'C' },
    });
  const runControl = (...args: string[]) =>
    runProgram('pg_ctl', '--pgdata', dataDirectory, '--wait', ...args);
  const serverOptions = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;

  const instance = {
    getUrl: (databaseName: string) => `postgres://postgres@127.0.0.1:${port}/${databaseName}`,
    start: () => runControl('start', '--log', join(directory, 'postgres.log'), '--options', serverOptions),
    /** `immediate` is a crash: the next start recovers from the write-ahead log. */
    stop: (mode: 'fast' | 'immediate') => runControl('stop', '--mode', mode),
    // The arguments of these two are those in docs/server.md.
    dump: (url: string) => runProgram('pg_dump', '--format=custom', `--file=${dumpPath}`, url),
    restore: (url: string) => runProgram('pg_restore', '--no-owner', `--dbname=${url}`, dumpPath),
    async remove() {
      await instance.stop('immediate');
      rmSync(directory, { recursive: true });
    },
  };

  await runProgram(
    'initdb',
    dataDirectory,
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  );
  await instance.start();
  return instance;
}
