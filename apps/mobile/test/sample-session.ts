import { randomUUID } from 'node:crypto';

export function sampleProfile() {
  const user = {
    id: randomUUID(),
    email: 'owner@example.com',
    displayName: 'Owner',
    backupOn: true,
  };
  return {
    user,
    household: {
      id: randomUUID(),
      name: 'Home',
      ownerId: user.id,
      members: [{ id: user.id, displayName: user.displayName, joinedAt: 0 }],
      invite: null,
      hasCloudCopy: false,
      erasedRecords: 0,
    },
    removedFrom: null,
    entitlement: { active: true, expiresAt: null, source: 'operator' },
    services: { assistant: true, labelModel: false, monitoring: false },
  };
}

export function memoryNotes() {
  const notes = new Map();
  return { getItem: (key) => notes.get(key) ?? null, setItem: (key, text) => notes.set(key, text) };
}

export function memoryVault(saved = null) {
  return {
    load: async () => saved,
    save: async (session) => void (saved = session),
    clear: async () => void (saved = null),
  };
}
