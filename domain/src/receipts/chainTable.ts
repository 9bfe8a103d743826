import type { ExpenseCategory } from '../expenses/categories';

/** A layout that every receipt of a chain has. It stands in for a logo that OCR often cannot read. */
export const CHAIN_SIGNATURES = [{ name: 'セブン-イレブン', pattern: /#\d\n事業者登録番号/ }];

/** Each entry is a chain's name as its receipts print it, then its other spellings, separated by `|`. */
export const CHAINS_BY_CATEGORY: Partial<Record<ExpenseCategory, string>> = {
  fuel: `ENEOS|エネオス|EneJet, apollostation|アポロステーション, 出光|idemitsu, コスモ石油|COSMO, キグナス|KYGNUS,
    SOLATO|太陽石油, 宇佐美, JA-SS, ホクレンSS, カーエネクス|carenex, 昭和シェル, 三菱商事エネルギー`,
  toll: `NEXCO東日本|東日本高速道路, NEXCO中日本|中日本高速道路, NEXCO西日本|西日本高速道路, NEXCO, 首都高速道路|首都高,
    阪神高速道路|阪神高速, 本州四国連絡高速道路|本四高速, 名古屋高速道路|名古屋高速, 福岡北九州高速道路, 広島高速道路`,
  parking: `タイムズ|Times, 三井のリパーク|リパーク|Repark, NPC24H|日本パーキング, 名鉄協商パーキング|名鉄協商,
    ナビパーク, パラカ|Paraca, コインパーク, パークジャパン, システムパーク, エコロパーク, トラストパーク`,
  repair: `オートバックス|AUTOBACS, イエローハット|YellowHat, ジェームス, タイヤ館, コバック, オートアールズ`,
  travel: `北海道旅客鉄道|JR北海道, 東日本旅客鉄道|JR東日本, 東海旅客鉄道|JR東海, 西日本旅客鉄道|JR西日本,
    四国旅客鉄道|JR四国, 九州旅客鉄道|JR九州, 東京メトロ|東京地下鉄, 東京都交通局, Osaka Metro|大阪市高速電気軌道,
    東横INN|東横イン, アパホテル|APA HOTEL, ルートイン, スーパーホテル, ドーミーイン`,
  phone: `日本郵便, NTTドコモ|docomo, ソフトバンク|SoftBank, 楽天モバイル`,
  supplies: `セブン-イレブン|セブンイレ|7-ELEVEN, LAWSON|ローソン, FamilyMart|ファミリーマート, MINISTOP|ミニストップ,
    デイリーヤマザキ|Daily YAMAZAKI, セイコーマート|Seicomart, NewDays|ニューデイズ, キヨスク|Kiosk, ポプラ,
    DAISO|ダイソー|大創産業, Seria|セリア, キャンドゥ|CanDo, ワークマン|WORKMAN, カインズ|CAINZ, コーナン, コメリ, DCM,
    ビバホーム, ナフコ, ジョイフル本田, ロイヤルホームセンター, ケーヨーデイツー, ドン・キホーテ, ニトリ, 無印良品|MUJI,
    ロフト, ハンズ, ユニクロ|UNIQLO, ヨドバシカメラ, ビックカメラ, ヤマダデンキ|ヤマダ電機, ケーズデンキ, エディオン,
    マツモトキヨシ, ウエルシア|welcia, ツルハドラッグ|ツルハ, スギ薬局, サンドラッグ, ココカラファイン, コクミン,
    サツドラ, クスリのアオキ, イオン|AEON, イトーヨーカドー, 西友|SEIYU, マックスバリュ, まいばすけっと, 業務スーパー,
    マルエツ, 成城石井, ヤオコー, トライアル, コストコ|COSTCO, 紀伊國屋書店, TSUTAYA`,
  entertainment: `スターバックス|STARBUCKS, ドトールコーヒー|DOUTOR|ドトール, タリーズコーヒー|TULLY'S, コメダ珈琲店|コメダ,
    サンマルクカフェ, プロント|PRONTO, マクドナルド|McDonald's, モスバーガー|MOS BURGER, ケンタッキー|KFC,
    ミスタードーナツ|mister Donut, 吉野家|YOSHINOYA, すき家|SUKIYA, 松屋, なか卯, ガスト, サイゼリヤ, デニーズ|Denny's,
    ジョイフル, ロイヤルホスト, バーミヤン, 丸亀製麺, 餃子の王将, 日高屋, CoCo壱番屋, やよい軒, 大戸屋, スシロー,
    くら寿司, はま寿司, ほっともっと, 鳥貴族`,
};
