import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { isLocal } from './leaks';

const ROOT = path.resolve(__dirname, '../..');
const EXPO = ['-r', './dev/offline.cjs', 'node_modules/expo/bin/cli'];

/** Exports the simulator and serves it on a free loopback port. Returns the teardown. */
export default async function serve() {
  const { SIMULATOR_URL } = process.env;
  if (SIMULATOR_URL) {
    if (URL.canParse(SIMULATOR_URL) && isLocal(new URL(SIMULATOR_URL))) return;
    throw new Error(`SIMULATOR_URL is ${SIMULATOR_URL}. It must be local, such as http://localhost:8081.`);
  }

  execFileSync(process.execPath, [...EXPO, 'export', 'dev', '--platform', 'web'], { cwd: ROOT });
  const server = createServer(sirv(path.join(ROOT, 'dev/dist'), { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.SIMULATOR_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
