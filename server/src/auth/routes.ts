import { getClientAddress } from '../http/clientAddress';
import { defineRoute } from '../http/route';
import { authOperations } from './schemas';
import { sendSignInCode, signIn } from './signIn';
import { deleteToken } from './tokens';

export const authRoutes = [
  defineRoute(authOperations.requestCode, ({ context, request, body, now }) =>
    sendSignInCode(context, body.email, getClientAddress(request.ip), now),
  ),

  defineRoute(authOperations.createToken, ({ context, body, now }) => signIn(context, body, now)),

  defineRoute(authOperations.deleteToken, ({ context, caller }) =>
    deleteToken(context.database, caller.tokenHash),
  ),
];
