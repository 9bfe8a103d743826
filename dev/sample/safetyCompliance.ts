import { accidentRoutes } from '@hakobicho/domain/contract/safety/accidents';
import { driverRegisterRoutes } from '@hakobicho/domain/contract/safety/driverRegisters';
import { safetyManagerRoutes } from '@hakobicho/domain/contract/safety/safetyManagers';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { addDays, type Day, getToday, toInstant } from '@hakobicho/domain/dates';
import type { Sample } from './business';

const getPastDay = (dayCount: number): Day => addDays(getToday(), -dayCount);

async function seedDriverRegisters({ owner, drivers }: Sample): Promise<void> {
  const session = { time: '18:30', place: '本店営業所', instructor: owner.user.displayName };
  const training = {
    guidance: [
      {
        ...session,
        kind: 'new_driver' as const,
        date: getPastDay(300),
        hours: 5,
        content: '法令、車両の特性、危険の予測と回避',
      },
      {
        ...session,
        kind: 'general' as const,
        date: getPastDay(40),
        hours: 1,
        content: '冬道の運転と健康管理',
      },
    ],
    aptitudeTests: [
      { kind: 'new_driver' as const, date: getPastDay(305), provider: 'みなと適性診断センター' },
    ],
  };
  const registers = [
    {
      ...training,
      name: owner.user.displayName,
      birthDate: '1981-06-14',
      address: '東京都品川区東品川1-2-3',
    },
    {
      ...training,
      name: drivers[0].user.displayName,
      birthDate: '1990-11-02',
      address: '東京都大田区大森北4-5-6',
    },
    { name: drivers[1].user.displayName, birthDate: '1995-03-27', address: '東京都江東区東陽7-8-9' },
  ];
  for (const register of registers)
    await owner.call(driverRegisterRoutes.create, { body: { ...register, firstDutyOn: getPastDay(295) } });
}

export async function seedSafetyCompliance(sample: Sample): Promise<void> {
  const { owner, drivers, vehicles } = sample;
  for (const [index, vehicle] of vehicles.entries()) {
    const shakenExpiresOn = addDays(getToday(), 425 - 200 * index);
    const insuranceExpiresOn = addDays(getToday(), 150 + 30 * index);
    await owner.call(vehicleRoutes.update, {
      params: { id: vehicle.id },
      body: { ...vehicle, shakenExpiresOn, insuranceExpiresOn },
    });
  }
  await owner.call(safetyManagerRoutes.create, {
    body: {
      name: owner.user.displayName,
      birthDate: '1981-06-14',
      officeName: '本店営業所',
      courseCompletedOn: getPastDay(330),
      appointedOn: getPastDay(320),
      filedOn: getPastDay(315),
    },
  });
  await seedDriverRegisters(sample);
  await owner.call(accidentRoutes.create, {
    body: {
      driverName: drivers[0].user.displayName,
      plate: vehicles[1].plate,
      occurredAt: toInstant(getPastDay(96), '15:20'),
      place: '東京都大田区の集合住宅の駐車場',
      summary: '後退中に車止めのポールに接触。後部バンパーに擦り傷。けが人なし。',
      cause: '後方の確認が不十分だった。',
      prevention: '見通しの悪い場所では、降りて後方を確認してから後退する。',
    },
  });
}
