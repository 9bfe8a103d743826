import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import { type ContractInput, contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import { buildNewDraft } from '@hakobicho/domain/contracts/newDraft';
import type { ContractTemplate, ContractTerms } from '@hakobicho/domain/contracts/terms';
import { addDays, type Day, getToday, toInstant } from '@hakobicho/domain/dates';
import type { BusinessContext } from '@hakobicho/backend/core/context';
import { signContract } from '@hakobicho/backend/services/contracts/outcomes';
import { buildAccountSignature, sendContract } from '@hakobicho/backend/services/contracts/sending';
import type { Actor } from '../actors';
import type { Sample } from './business';
import { SAMPLE_SIGNATURES } from './signatures';

type Counterparty = Pick<ContractInput, 'counterpartyName' | 'counterpartyEmail' | 'counterpartyAddress'>;

export async function seedContracts({
  server,
  owner,
  drivers: [driver],
  clients,
  vehicles,
}: Sample): Promise<void> {
  const today = getToday();
  const sender = { ...(await owner.call(businessRoutes.get)), email: owner.user.email };

  /** Calls services directly, in order to backdate the contracts and to send no mail. */
  const buildContext = ({ user, businessId }: Actor, timestamp: string): BusinessContext => ({
    ...server.services,
    now: () => new Date(timestamp),
    mailer: { send: () => Promise.resolve() },
    ip: '192.0.2.10',
    user,
    tokenHash: '',
    businessId,
    role: 'admin',
    plan: 'team',
    removedAt: null,
  });

  async function createDraft(
    template: ContractTemplate,
    day: Day,
    counterparty: Counterparty,
    terms: Partial<ContractTerms>,
  ): Promise<string> {
    const draft = buildNewDraft(template, sender, day);
    const body = { ...draft, ...counterparty, terms: { ...draft.terms, ...terms } };
    return (await owner.call(contractRoutes.create, { body })).id;
  }

  const driverParty = {
    counterpartyName: driver.user.displayName,
    counterpartyEmail: driver.user.email,
    counterpartyAddress: '東京都大田区蒲田5-6-7',
  };
  const ownerSignature = { signatureImage: SAMPLE_SIGNATURES.yamada };

  const startDay = addDays(today, -200);
  const servicesId = await createDraft('services', startDay, driverParty, {
    location: '東京都品川区、大田区及びその周辺',
    fee: 160,
    isTaxIncluded: false,
    feeUnit: 'parcel',
    endDate: addDays(startDay, 364),
    isAutoRenewed: true,
  });
  const sent = await sendContract(
    buildContext(owner, toInstant(startDay, '09:12')),
    servicesId,
    ownerSignature,
  );
  const driverContext = buildContext(driver, toInstant(startDay, '12:40'));
  await signContract(
    driverContext,
    sent,
    buildAccountSignature(driverContext, { signatureImage: SAMPLE_SIGNATURES.sato }),
  );

  const yesterday = addDays(today, -1);
  const leaseId = await createDraft('vehicle_lease', addDays(today, 14), driverParty, {
    vehiclePlate: vehicles[1].plate,
    vehicleModel: vehicles[1].model,
    chassisNumber: 'S700V-0012345',
    fee: 33_000,
    insurance: '甲が任意保険（対人・対物無制限）に加入する。免責金額は50,000円とする。',
  });
  await sendContract(buildContext(owner, toInstant(yesterday, '18:05')), leaseId, ownerSignature);

  const { name, email, address, closingDay } = clients.wholesaler;
  const clientParty = {
    counterpartyName: name,
    counterpartyEmail: email ?? '',
    counterpartyAddress: address,
  };
  await createDraft('transport', today, clientParty, {
    work: '食品（常温）の店舗ルート配送',
    location: '江東区豊洲の倉庫から都内12店舗まで',
    fee: 17_000,
    isTaxIncluded: false,
    ancillaryWork: '店舗での棚入れ 1店舗あたり300円（税別）',
    waitingFee: '30分を超えた後、30分ごとに1,000円（税別）',
    closingDay,
    paymentDay: closingDay,
  });
}
