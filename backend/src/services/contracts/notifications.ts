import type { LocalizedText } from '@hakobicho/domain/notifications/content';
import type { Db } from '../../database/connection';
import type { ContractRow } from '../../models/contracts';
import { listUserMemberships } from '../../repositories/memberships';
import { findUserByEmail } from '../../repositories/users';
import { notifyAdmins, notifyUsers } from '../notifications/notify';
import { getCounterpartyName } from './documents';

const TITLES = {
  contract_received: { ja: '契約書が届きました', en: 'A contract is waiting for you' },
  contract_withdrawn: { ja: '契約書が取り下げられました', en: 'A contract was withdrawn' },
  contract_signed: { ja: '契約が締結されました', en: 'A contract was signed' },
  contract_declined: { ja: '契約が辞退されました', en: 'A contract was declined' },
} satisfies Record<string, LocalizedText>;

const buildBody = (title: string, partyName: string): LocalizedText => ({
  ja: `${partyName}・${title}`,
  en: `${title} (${partyName})`,
});

export function notifySender(
  db: Db,
  contract: ContractRow,
  type: 'contract_signed' | 'contract_declined',
): Promise<void> {
  return notifyAdmins(
    { db, businessId: contract.businessId },
    {
      type,
      title: TITLES[type],
      body: buildBody(contract.title, getCounterpartyName(contract)),
      targetRoute: 'ContractDetail',
      targetId: contract.id,
    },
  );
}

/** A notification belongs to a business, so a counterparty who is a member of none gets only the mail. */
export async function notifyCounterparty(
  db: Db,
  contract: ContractRow,
  type: 'contract_received' | 'contract_withdrawn',
): Promise<void> {
  const user = await findUserByEmail(db, contract.counterpartyEmail);
  if (!user) return;
  const businessIds = (await listUserMemberships(db, user.id))
    .filter(({ status }) => status === 'active')
    .map(({ business }) => business.id);
  const businessId = businessIds.includes(contract.businessId) ? contract.businessId : businessIds[0];
  if (!businessId) return;
  await notifyUsers({ db, businessId }, [user.id], {
    type,
    title: TITLES[type],
    body: buildBody(contract.title, contract.senderBusinessName),
    targetRoute: 'ReceivedContract',
    targetId: contract.publicId,
  });
}
