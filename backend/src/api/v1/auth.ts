import { authRoutes } from '@hakobicho/domain/contract/auth';
import { getAccount, changeDisplayName } from '../../services/auth/account';
import { endSession } from '../../services/auth/sessions';
import { requestSignInCode, signIn } from '../../services/auth/signIn';
import { type Endpoint, defineEndpoint } from '../endpoint';

export const authEndpoints: Endpoint[] = [
  defineEndpoint(authRoutes.register, (context, { body }) => requestSignInCode(context, body)),
  defineEndpoint(authRoutes.requestCode, (context, { body }) => requestSignInCode(context, body)),
  defineEndpoint(authRoutes.signIn, (context, { body }) => signIn(context, body)),
  defineEndpoint(authRoutes.signOut, endSession),
  defineEndpoint(authRoutes.me, (context) => getAccount(context, context.user)),
  defineEndpoint(authRoutes.updateProfile, (context, { body }) =>
    changeDisplayName(context, body.displayName),
  ),
];
