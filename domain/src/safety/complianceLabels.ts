export const GUIDANCE_LABELS = {
  general: '一般的な指導・監督',
  new_driver: '特別な指導（初任運転者）',
  elderly: '特別な指導（高齢運転者）',
  accident: '特別な指導（事故惹起運転者）',
};

export const APTITUDE_TEST_LABELS = { new_driver: '初任診断', elderly: '適齢診断', accident: '特定診断' };

export const ACCIDENT_TRIGGER_LABELS = {
  overturn_or_fire: '転覆・転落・火災・列車との接触',
  drink_driving: '酒気帯び運転',
  dangerous_goods: '危険物の飛散・漏えい',
  driver_illness: '疾病で運転を続けられなくなった',
  breakdown: '故障で運行できなくなった',
  other_reportable:
    'その他（10台以上の衝突、無免許・薬物、救護義務違反、車輪の脱落、鉄道・高速道路の3時間以上の不通）',
};
