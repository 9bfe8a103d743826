import type { Server } from '@hakobicho/backend/server';
import { type Client, clientRoutes } from '@hakobicho/domain/contract/clients';
import { type Vehicle, vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { type Actor, createDriver, createOwner } from '../actors';

export const SAMPLE_EMAILS = {
  owner: 'owner@example.com',
  driver: 'driver@example.com',
  freeOwner: 'free@example.com',
};

export interface Sample {
  server: Server;
  /** On the team plan. */
  owner: Actor;
  drivers: [Actor, Actor];
  freeOwner: Actor;
  clients: Record<'carrier' | 'wholesaler' | 'florist', Client>;
  /** The owner's van, then one per driver. */
  vehicles: [Vehicle, Vehicle, Vehicle];
}

export async function seedBusinesses(server: Server): Promise<Sample> {
  const owner = await createOwner(server, { email: SAMPLE_EMAILS.owner, plan: 'team' });
  const freeOwner = await createOwner(server, {
    email: SAMPLE_EMAILS.freeOwner,
    displayName: '高橋 美咲',
    business: {
      name: 'みさき便',
      invoiceRegNo: null,
      address: '神奈川県川崎市中原区小杉町4-5-6',
      phone: '',
      bankInfo: '',
    },
  });
  const createVehicle = (plate: string, model: string, odometerKm: number): Promise<Vehicle> =>
    owner.call(vehicleRoutes.create, { body: { plate, model, odometerKm } });
  return {
    server,
    owner,
    freeOwner,
    drivers: [
      await createDriver(server, owner, { email: SAMPLE_EMAILS.driver, displayName: '佐藤 健' }),
      await createDriver(server, owner, { email: 'driver2@example.com', displayName: '鈴木 花子' }),
    ],
    clients: {
      carrier: await owner.call(clientRoutes.create, {
        body: {
          name: '株式会社さくら物流',
          address: '東京都大田区平和島2-1-1',
          email: 'keiri@sakura.example',
        },
      }),
      wholesaler: await owner.call(clientRoutes.create, {
        body: {
          name: '東都フーズ株式会社',
          address: '東京都江東区豊洲6-5-1',
          email: 'ap@toto-foods.example',
          closingDay: 20,
        },
      }),
      florist: await owner.call(clientRoutes.create, {
        body: { name: '花工房 小林', honorific: 'sama', address: '東京都目黒区自由が丘1-8-9' },
      }),
    },
    vehicles: [
      await createVehicle('品川 480 り 12-34', 'スズキ エブリイ', 48_200),
      await createVehicle('品川 480 り 56-78', 'ダイハツ ハイゼットカーゴ', 61_500),
      await createVehicle('品川 480 れ 90-12', 'ホンダ N-VAN', 23_900),
    ],
  };
}
