import { applicationRoutes } from '@hakobicho/domain/contract/jobs/applications';
import { boardRoutes } from '@hakobicho/domain/contract/jobs/board';
import { type JobInput, jobRoutes } from '@hakobicho/domain/contract/jobs/jobs';
import { addDays, getToday } from '@hakobicho/domain/dates';
import { type Actor, createOwner } from '../actors';
import type { Sample } from './business';

type Advert = Pick<JobInput, 'area' | 'pay' | 'description'> & Partial<JobInput>;

async function postJob(poster: Actor, daysAhead: number, advert: Advert): Promise<string> {
  const body = { date: addDays(getToday(), daysAhead), vehicleType: 'kei_van', ...advert } as const;
  return (await poster.call(jobRoutes.create, { body })).id;
}

async function applyToJob(applicant: Actor, id: string, message: string): Promise<string> {
  return (await applicant.call(boardRoutes.apply, { params: { id }, body: { message } })).id;
}

export async function seedJobs({ server, owner, freeOwner }: Sample): Promise<void> {
  const yokohamaCarrier = await createOwner(server, {
    email: 'minato@example.com',
    displayName: '中村 誠',
    business: {
      name: '株式会社みなと急便',
      address: '神奈川県横浜市鶴見区大黒町7-8',
      phone: '045-000-5678',
      invoiceRegNo: null,
      bankInfo: '',
    },
  });
  const saitamaCarrier = await createOwner(server, {
    email: 'musashi@example.com',
    displayName: '小川 直子',
    business: {
      name: 'むさしクール便',
      address: '埼玉県川口市領家3-4-5',
      phone: '048-000-9012',
      invoiceRegNo: null,
      bankInfo: '',
    },
  });

  const ownJobId = await postJob(owner, 4, {
    area: '品川区・大田区',
    pay: 19_800,
    description: '宅配の応援です。8時に平和島の営業所で積み込み、120個前後。端末は貸与します。',
  });
  await applyToJob(freeOwner, ownJobId, '宅配の経験が3年あります。大田区は土地勘があり、終日稼働できます。');
  await applyToJob(saitamaCarrier, ownJobId, '軽バン1台、8時から対応できます。');

  await postJob(yokohamaCarrier, 2, {
    area: '横浜市鶴見区・港北区',
    pay: 180,
    payUnit: 'parcel',
    description: '通販の宅配。1日130個前後、置き配が中心です。',
  });
  await postJob(yokohamaCarrier, 9, {
    area: '川崎市から千葉県船橋市',
    pay: 14_000,
    payUnit: 'job',
    vehicleType: 'kei_canopy',
    description: '展示会の什器を運ぶスポット便。積み下ろしは先方と2名で行います。高速代は実費を支給。',
  });
  const chilledJobId = await postJob(saitamaCarrier, 6, {
    area: '川口市・戸田市',
    pay: 22_000,
    vehicleType: 'any',
    description: '飲食店15軒への食材ルート配送。6時から14時まで。保冷ボックスは貸与します。',
  });
  await applyToJob(owner, chilledJobId, '食品のルート配送を毎週担当しています。早朝から対応できます。');

  const filledJobId = await postJob(yokohamaCarrier, 3, {
    area: '横浜市西区',
    pay: 17_600,
    description: 'オフィスへの事務用品の配送。9時から17時、40件前後。',
  });
  const applicationId = await applyToJob(owner, filledJobId, '企業配の経験があるドライバーが伺います。');
  await yokohamaCarrier.call(applicationRoutes.accept, { params: { id: filledJobId, applicationId } });
}
