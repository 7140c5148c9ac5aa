import { defineRoute } from '../http/route';
import { deleteAccount, getProfile, updateProfile } from './queries';
import { profileOperations } from './schemas';

export const profileRoutes = [
  defineRoute(profileOperations.getProfile, ({ context, caller, now }) =>
    getProfile(context.database, caller.id, now),
  ),

  defineRoute(profileOperations.updateProfile, async ({ context, caller, body, now }) => {
    await updateProfile(context.database, caller.id, body);
    return getProfile(context.database, caller.id, now);
  }),

  defineRoute(profileOperations.deleteAccount, ({ context, caller, now }) =>
    deleteAccount(context, caller.id, now),
  ),
];
