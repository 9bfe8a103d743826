import type { InspectionKey } from '../contract/safety/inspections';

export const INSPECTION_ITEMS: Record<InspectionKey, { label: string; criteria: string }> = {
  brake_pedal: { label: 'ブレーキ・ペダル', criteria: '踏みしろが適当で、効きが十分' },
  brake_fluid: { label: 'ブレーキ液', criteria: '液量が適当' },
  parking_brake: { label: '駐車ブレーキ', criteria: 'レバーの引きしろが適当' },
  tires: { label: 'タイヤ', criteria: '空気圧と溝の深さが適当で、亀裂・損傷・異状な摩耗がない' },
  battery: { label: 'バッテリ', criteria: '液量が適当' },
  engine_bay: { label: '冷却水・ベルト・オイル', criteria: '量とベルトの張りが適当で、損傷がない' },
  engine_running: { label: 'エンジンの状態', criteria: 'かかり具合、低速・加速の状態が良く、異音がない' },
  lights: { label: '灯火装置・方向指示器', criteria: '点灯・点滅し、汚れや損傷がない' },
  wipers: { label: 'ウォッシャ・ワイパー', criteria: '液量、噴射と拭き取りの状態が良い' },
  previous_defect: { label: '前回の異状箇所', criteria: '運行中に異状があった箇所に異状がない' },
};
