import { createAdmin, createInvite, createUser } from "../support/factories.ts";

export const unscopedOperations = ["sendInvite"];

export const cases = {
  listAdmins: ({ owner }) => ({ privateText: owner.email }),
  removeAdmin: async ({ owner }) => ({ params: await createAdmin(owner) }),
  listInvites: async ({ owner }) => ({ privateText: (await createInvite(owner)).email }),
  revokeInvite: async ({ owner }) => ({ params: await createInvite(owner) }),
  async listReceivedInvites({ owner }) {
    const caller = await createUser(owner.server);
    return { caller, privateText: (await createInvite(owner, caller.email)).id };
  },
  async acceptInvite({ owner }) {
    const caller = await createUser(owner.server);
    return { caller, params: await createInvite(owner, caller.email) };
  },
};
