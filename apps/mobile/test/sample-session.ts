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
    },
    entitlement: { active: true, expiresAt: null, source: 'operator' },
    services: { assistant: true, labelModel: false, monitoring: false },
  };
}

export function memoryVault(saved = null) {
  return {
    load: async () => saved,
    save: async (session) => void (saved = session),
    clear: async () => void (saved = null),
  };
}
