/** Words that signal what the user wants done. */
export const CUES = {
  agreed:
    /^((はい|うん|それで|いいよ|お願い(します)?|よろしく|(確定|保存|登録|送信)(して)?|ok|okay|yes|confirm|go ahead|please)[、。,.! ]*)+$/i,
  declined:
    /(?<!て|てい|忘れ)ないで(?!す|しょ)|(登録|記録|計上|請求|作成|経費に)は?し(ない|ません)|作らない|(登録|入力|計上)済み?(です|だ|$)|\bi already\b|(?<!じゃ|で)なくても?(いい|よい|良い|大丈夫|結構|OK|おけ|平気|構)|するな|不要|いらない|要らない|やめ[てるとま]|中止|キャンセル(?!料)|なしで?$|^いいえ|\b(don'?t|do not|never ?mind|cancel|no need|forget it|stop)\b/i,
  destructive:
    /消し(?=[てたと])|消す|消去|けして|削除|取り?消|無効|破棄|リセット|初期化|\b(delete|remove|erase|void|wipe|undo|reset)\b/i,
  correction:
    /やっぱ|じゃなく|ではなく|訂正|修正|変更し|変えて|直して|書き換|編集|間違|\b(actually|instead|change|make (it|that)|correct|edit|update)\b/i,
  edit: /訂正|修正(?!テープ)|変更し|変えて|(?<!見)直して(?!もら)|書き換|編集|^(please )?(change|correct|edit|update)\b/i,
  withdrawal: /条件を?(外|はず|無視)|\bignore (it|that)\b/i,
  howTo:
    /使い方|やり方|作り方|仕方|方法|どうやって|どうすれば|[すうるぐ]には\??$|^もし|\bwhat if\b|とは\??$|って(何|なに)\??$|(経費|控除)に(なる|なり|でき)|落とせ|\bhow (to|(do|can|should) (i|we|you))\b/i,
  greeting:
    /でき(る|ます)|ヘルプ|助けて|こんにち|こんばん|おはよ|ありがと|はじめまして|疲れ|\b(help|hello|hi|thanks?|can you do|good morning)\b/i,
  offTopic:
    /天気|渋滞|ニュース|相場|おすすめ|探して|電話番号|制度|安い|近くの|最寄|予測|予想|\b(weather|traffic|news|nearest|joke|forecast)\b/i,
  question:
    /いくら|幾ら|どれ|どの|どこ|どう|何|誰|だれ|教え|おしえ|知りたい|見せ|みせ|見たい|確認|状況|一覧|リスト|総額|超え|以上|っけ|\b(how|what|which|who|show|list|did|has|have (i|we))\b/i,
  questionEnding: /(\?|か|かな|の)[。 ]*$/,
  /** Asks whether something has already happened. */
  pastQuestion:
    /(た|てる|ている|てます|ています|てある)(っけ|か|かな|の)?\?|(た|てる|ている|てます|ています)(っけ|か|かな)[。 ]*$|^(did|have|has|was|is) /i,
  vaguePeriod:
    /年末年始|年末|年始|お?正月|お盆|連休|ゴールデンウィーク|(?<!\p{sc=Han})[春夏秋冬](?![\p{sc=Han}ァ-ー])|[今昨][春夏秋冬]|[夏冬]場|繁忙期|閑散期|[先今]?週末|土日|平日|祝日|(?<=月の?)(第\d週|\d週目|最[終初後]の?週|[月火水木金土日]曜日?)|平成|\b(spring|summer|autumn|winter|weekends?|weekdays?|holidays)\b/iu,
  plan: /予定|つもり|\b(will|going to|plan(ning)? to)\b/i,
  record:
    /登録|記録(?!簿)|記帳|計上|入力|追加|[つ付]け[てとた]|入れ[てとた]|いれて|メモ|にし(て|たい|と)|落とし|消し?込|反映|処理|\b(add|record|log|enter|register|book|put|save|mark|new)\b/i,
  create:
    /作[っりるれ成]|発行|起こ|切っ|書い|書き|下書|用意|お願い|頼む|立て|送[っり]|出し[てたと]|請求(して(?!る|い[るたな]|な|た)|したい|しと|する|を)|\b(draft|create|make|write|prepare|issue|send|raise|generate|new|need)\b/i,
  spent: /払っ|払い|買っ|購入|かかっ|かかり|使っ|\b(paid|spent|bought)\b/i,

  notice:
    /催促|督促|リマイン|お知らせ|に.*知らせ|案内|通知|告知|アナウンス|文面|文章|文書|手紙|メール|挨拶|礼状|願い状|依頼[状文]|お礼|詫び|連絡|伝え|値上|改定|\b(remind\w*|nudge|notice|letter|announce\w*|notify|e-?mail|chase|note to|message|apology|inform)\b/i,
  file: /csv|pdf|エクセル|excel|xlsx|スプレッドシート|ダウンロード|出力|書き出|エクスポート|印刷|プリントア?|ファイル|記録簿|帳票|監査|表計算|データ[がをで]?(ほし|欲し|ちょうだい|ください|出)|\b(export|download|print|spreadsheet|file)\b/i,
  csv: /csv|エクセル|excel|xlsx|スプレッドシート|表計算|spreadsheet/i,
  pdf: /pdf|印刷|プリント|紙|\bprint/i,
  missing:
    /漏れ|抜け|忘れ|不備|欠け|されて|未|まだ|ない|ません|済|\b(miss\w*|forg[eo]t\w*|skip\w*|without|yet|not|gaps?)\b|n't/i,
  invoice: /請求|インボイス|\b(invoice|bill)\b|\bcharge ■/i,
  taxExcluded: /税抜|税別|外税|\b(plus|before|excl\w*\.?) tax/i,
  unbilled: /未請求|請求漏れ|請求し(てい?ない|忘れ)|稼働|実績|\b(unbilled|uninvoiced|work)\b/i,
  payment:
    /入金|着金|振り?込(?!手数料|先)|受け?取|受領|回収|もら[っい]|貰[っい]|いただ(き|い)|頂(き|い)|■.*円が? ?入[っり]|支払われ|(払っ|入れ)てくれ|消し?込|から.*(入っ|届い|支払)|■.*(が|から).*払|\b(payments?|receiv\w+|deposit\w*|transferred|got paid|paid (me|us)|as paid)\b|■ (has |just )?(paid|sent)|\bfrom ■/i,
  unpaid:
    /未入金|未回収|ツケ|貸し|(もらい|取り)(損|そこ)ね|残高|残金|取りっぱぐれ|取りこぼし|これから入|入る予定|未払|未収|未納|未決済|売掛|滞納|延滞|滞って|(入金|支払い?|振込|回収)(待ち|予定|漏れ|状況)|請求.*(残って|入ってい?ない)|(入金|払|振り?込|回収|もらって|代金|お金).{0,10}(ない|ません|まだ|遅れ|遅い)|(期限|期日).{0,3}(切れ|過ぎ|すぎ|超|越)|\b(unpaid|overdue|outstanding|owe[sd]?|owing|receivables?|past due|late|awaiting|unsettled)\b|(n't|not|yet to) (\w+ )?(pa(id|y)|received)/i,
  overdue: /滞納|延滞|遅れ|(期限|期日).{0,3}(切れ|過ぎ|すぎ|超|越)|\b(overdue|past due|late)\b/i,

  compare:
    /比較|比べ|対比|[■年月期週]比(?!率)|昨対|より|違[いう]|の差(?!し?引)|増え|減っ|増減|伸び|[上下]がっ|落ち|変わっ|どっち|どちら|に対して|■ ?対 ?■|(?<![a-z])vs(?![a-z])|\b(compar\w+|versus|against|than|difference|up or down)\b/i,
  explicitCompare: /比較|比べ|対比|より|(?<![a-z])vs(?![a-z])|\b(compar\w+|versus|against|than)\b/i,
  yearOnYear: /前年同[月期週]|昨対|(去年|前年|1年前)の?同じ?(時期|期間|[月期週])/,
  trend:
    /推移|変遷|上がり下がり|浮き沈み|変動|動いて|トレンド|傾向|変化|動き|移り変わり|時系列|流れ|の波|\b(trends?|changed|trending|over time|history)\b/i,
  chart: /グラフ|チャート|折れ線|図[でに]|可視化|\b(chart|graph|plot|visuali[sz]e)\b/i,
  breakdown:
    /内訳|(?<!税)別|ごと|毎(?!度)|ずつ|ひとり|一人一人|円グラフ|(多|大き|少な)(い|かっ)|もっとも|ランキング|順(?!調)|一番|最も|最多|上位|トップ|ベスト|割合|シェア|比率|構成|それぞれ|分け|各|何に|なにに|どんな(もの|こと)|使い道|どこ|誰|だれ|中身|\b(break\w*|broken|split|pie|by|per|each|top|most|biggest|largest|best|rank\w*|which|who|where)\b/i,
  overview:
    /どう(だった|よ|かな|です|\?|$)|どんな(感じ|かんじ)|調子|業績|成績|実績|まとめ|サマリー?|概要|集計|数字|\b(summary|overview|how (did|am|are) (i|we)|business)\b/i,
  nextMonth: /次の月|\b(following month|month after)\b/i,
  followUp:
    /^(じゃ|では|なら|それ|その|あと|で[、 ]|ちなみに|ついでに|同じ|うち)|[はも](どう|いくら)?(ですか|だった|かな)?[?。 ]*$|も(見|教|出|お願)|だと|だけ|^(and|what about|how about|now|same|also|just|only)\b/i,
};
