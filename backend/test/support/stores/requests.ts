import { billingRoutes } from '@hakobicho/domain/contract/billing/billing';

export const getPlanStatus = (owner) => owner.call(billingRoutes.getPlan);

export const submitPurchase = (owner, { proof }) => owner.call(billingRoutes.submitPurchase, { body: proof });

export const submitPurchaseForError = (owner, { proof }) =>
  owner.callForError(billingRoutes.submitPurchase, { body: proof });
