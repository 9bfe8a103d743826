import type { InspectionKey } from '@hakobicho/domain/contract/safety/inspections';
import { INSPECTION_ITEMS } from '@hakobicho/domain/safety/inspectionItems';
import { defineMessages, getLanguage } from '../defineMessages';

export const t = defineMessages('inspections', {
  date: ['点検日', 'Day'],
  ok: ['良', 'OK'],
  ng: ['否', 'NG'],
  markAllOk: ['すべて「良」にする', 'Mark all OK'],
  markRestOk: ['残りをすべて「良」にする', 'Mark the rest OK'],
  defectNote: ['異状の内容（{{label}}）', 'Defect ({{label}})'],
  repairNote: ['整備・処置の内容', 'Repair made'],
  repairFirst: ['異状のある車両は、整備してから運行してください。', 'Repair the defect before driving.'],
  notFittedHint: [
    '電気自動車など、装備のない箇所は対象外です。「良」を選んでください。',
    'Choose OK for a part that the van lacks, as on an electric one.',
  ],
});

const ENGLISH_ITEMS: typeof INSPECTION_ITEMS = {
  brake_pedal: { label: 'Brake pedal', criteria: 'Normal travel, and brakes firmly' },
  brake_fluid: { label: 'Brake fluid', criteria: 'At the right level' },
  parking_brake: { label: 'Parking brake', criteria: 'Normal lever travel' },
  tires: { label: 'Tyres', criteria: 'Right pressure and tread; no cracks, damage or odd wear' },
  battery: { label: 'Battery', criteria: 'Fluid at the right level' },
  engine_bay: { label: 'Coolant, belt and oil', criteria: 'Right levels; belt taut and undamaged' },
  engine_running: { label: 'Engine', criteria: 'Starts, idles and accelerates well; no odd noise' },
  lights: { label: 'Lights and indicators', criteria: 'All work, clean and undamaged' },
  wipers: { label: 'Washer and wipers', criteria: 'Enough fluid; spray and wipe well' },
  previous_defect: { label: 'Earlier defects', criteria: 'Anything noticed while driving is now fine' },
};

export function getItemText(key: InspectionKey): { label: string; criteria: string } {
  return (getLanguage() === 'ja' ? INSPECTION_ITEMS : ENGLISH_ITEMS)[key];
}
