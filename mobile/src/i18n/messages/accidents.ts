import { ACCIDENT_TRIGGER_LABELS } from '@hakobicho/domain/safety/complianceLabels';
import { defineMessages } from '../defineMessages';

export const t = defineMessages('accidents', {
  add: ['事故を記録', 'Record an accident'],
  emptyTitle: ['事故の記録はありません', 'No accidents recorded'],
  emptyHint: [
    '物損だけの事故も記録し、3年間保存します。',
    'Record every accident, even damage alone, and keep it for 3 years.',
  ],
  driverName: ['乗務員の氏名', "Driver's name"],
  plate: ['車両番号', 'Plate'],
  day: ['発生日', 'Day'],
  time: ['発生時刻', 'Time'],
  place: ['発生場所', 'Place'],
  otherParties: ['相手方の氏名', 'Other people involved'],
  summary: ['概要と損害の程度', 'What happened, and the damage'],
  cause: ['原因', 'Cause'],
  prevention: ['再発防止対策', 'Prevention'],
  reporting: ['被害と国への報告', 'Harm and official reports'],
  deathCount: ['死者', 'Deaths'],
  seriousInjuryCount: ['重傷者', 'Badly hurt'],
  minorInjuryCount: ['軽傷者', 'Injured'],
  'trigger.overturn_or_fire': [
    ACCIDENT_TRIGGER_LABELS.overturn_or_fire,
    'Overturn, fall, fire or contact with a train',
  ],
  'trigger.drink_driving': [ACCIDENT_TRIGGER_LABELS.drink_driving, 'Drink-driving'],
  'trigger.dangerous_goods': [ACCIDENT_TRIGGER_LABELS.dangerous_goods, 'Dangerous goods spilled'],
  'trigger.driver_illness': [ACCIDENT_TRIGGER_LABELS.driver_illness, 'The driver was too ill to go on'],
  'trigger.breakdown': [ACCIDENT_TRIGGER_LABELS.breakdown, 'A breakdown stopped the vehicle'],
  'trigger.other_reportable': [
    ACCIDENT_TRIGGER_LABELS.other_reportable,
    'Other: 10 or more vehicles, no licence, drugs, failure to aid, a lost wheel, or a railway or expressway closed for 3 hours',
  ],
  flashDue: [
    'できるだけ早く、遅くとも{{time}}までに運輸支局へ電話で速報します。',
    'Phone the transport office as soon as you can, and by {{time}} at the latest.',
  ],
  flashDay: ['速報した日', 'Phoned on'],
  flashTime: ['速報した時刻', 'Phoned at'],
  reportDue: [
    '{{day}}までに、自動車事故報告書を3部、運輸支局へ提出します。',
    'Submit three copies of the official accident report by {{day}}.',
  ],
  reportedOn: ['報告書の提出日', 'Report submitted on'],
  flashNeeded: ['要速報', 'Call due'],
  reportNeeded: ['要報告', 'Report due'],
});
