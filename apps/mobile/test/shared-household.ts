import { startTestServer, type TestServer } from '@pfs/server/test/test-server';
import { afterAll } from 'vitest';
import { samplePet } from '../../../packages/core/test/sample-records';
import { add } from './edit-records';
import { openDevice, syncInTurn } from './test-device';

export async function serverForThisFile(): Promise<TestServer> {
  const server = await startTestServer();
  afterAll(() => server.close());
  return server;
}

/** An owner with Pro and a member, each with a device that holds their one pet. */
export async function sharedHousehold(server: TestServer) {
  const owner = await server.signUpOwner();
  const member = await server.signUpMember(owner);
  const first = await openDevice(server, owner);
  const second = await openDevice(server, member);
  const petId = await add(first, 'pet', samplePet());
  await syncInTurn(first, second);
  return { owner, member, first, second, petId };
}
