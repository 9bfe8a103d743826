import { billingRoutes } from '@hakobicho/domain/contract/billing/billing';
import { getPlanStatus } from '../../services/billing/businessPlan';
import { receiveStoreNotice, submitPurchase } from '../../services/billing/purchases';
import { defineEndpoint, type Endpoint } from '../endpoint';

export const billingEndpoints: Endpoint[] = [
  defineEndpoint(billingRoutes.getPlan, getPlanStatus),
  defineEndpoint(billingRoutes.submitPurchase, (context, { body }) => submitPurchase(context, body)),
  defineEndpoint(billingRoutes.receiveAppStoreNotice, (context, { body }) =>
    receiveStoreNotice(context, 'app_store', { payload: body.signedPayload }),
  ),
  defineEndpoint(billingRoutes.receiveGooglePlayNotice, (context, { body }) =>
    receiveStoreNotice(context, 'google_play', {
      payload: body.message.data,
      authorization: context.authorization,
    }),
  ),
];
