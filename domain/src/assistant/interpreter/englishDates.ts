const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME =
  /\b(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may(?! (i|we)\b)|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)\b\.?/gi;
const WEEKDAY_NAMES = ['mon', 'tues', 'wednes', 'thurs', 'fri', 'satur', 'sun'];
const WEEKDAY_NAME = new RegExp(`\\b(?:last )?(${WEEKDAY_NAMES.join('|')})day\\b`, 'gi');

/** Applied in order, after month names have become `N月`. */
const REWRITES: [RegExp, string][] = [
  [/\b(the )?same (month|period|time|week) (as |of )?(last year|a year (ago|earlier))/gi, '前年同期'],
  [
    /\byear[ -]o(n|ver)[ -]year|\byoy\b|\ba year (ago|earlier|before)|\bthe year before(?! last)/gi,
    '前年同期',
  ],
  [/\bmonth[ -]o(n|ver)[ -]month/gi, '前月比'],
  [/\b(the )?day before yesterday/gi, '一昨日'],
  [/\b(the )?week before last/gi, '先々週'],
  [/\b(the )?month before last/gi, '先々月'],
  [/\b(the )?year before last/gi, '一昨年'],
  [/\b(the month before|(the )?(previous|prior) month)\b/gi, '前月'],
  [/\b(the )?(previous|prior) year\b/gi, '前年'],
  [/\b(the week before|(the )?(previous|prior) week)\b/gi, '前週'],
  [/\b(last|past) half[ -](a )?year/gi, '直近6ヶ月'],
  [/\bpast (day|week|month|year)\b/gi, 'past 1 $1'],
  [/\ba (day|week|month) ago/gi, '1 $1 ago'],
  [/\b(?:last|past|previous|recent) (\d+ (?:day|week|month|year))/gi, '直近$1'],
  [/\b(?:in|within) (\d+) days|\bnet (\d+)\b(?!円)/gi, '$1$2日後'],
  [/\b(?:in|within) (\d+) weeks?/gi, '$1週間後'],
  [/(\d+)[ -]days?\b/gi, '$1日間'],
  [/(\d+)[ -]weeks?\b/gi, '$1週間'],
  [/(\d+)[ -]months?\b/gi, '$1ヶ月'],
  [/(\d+)[ -]years?\b/gi, '$1年間'],
  [/(?<=[間月]) ago\b/gi, '前'],
  [/\b(today|this morning|tonight)\b/gi, '今日'],
  [/\b(yesterday|last night)\b/gi, '昨日'],
  [/\btomorrow\b/gi, '明日'],
  [/\b(this year|year[ -]to[ -]date|ytd)s?\b/gi, '今年'],
  [/\blast years?\b/gi, '去年'],
  [/\bnext year\b/gi, '来年'],
  [/\b((this|current) month|month[ -]to[ -]date)s?\b/gi, '今月'],
  [/\blast months?\b/gi, '先月'],
  [/\bnext month\b/gi, '来月'],
  [/\bthis weeks?\b/gi, '今週'],
  [/\blast weeks?\b/gi, '先週'],
  [/\bnext week\b/gi, '来週'],
  [/\bthis quarter\b/gi, '今四半期'],
  [/\b(last|previous) quarter\b/gi, '前四半期'],
  [/\bq([1-4])\b/gi, '第$1四半期'],
  [/\b(the )?first half\b/gi, '上半期'],
  [/\b(the )?second half\b/gi, '下半期'],
  [/\b(?:the )?(\d{1,2})(?:st|nd|rd|th)? (?:of )?(\d+月)/gi, '$2$1日'],
  [/(\d+月) (\d{1,2})(?:st|nd|rd|th)?(?=$|[ ,.?〜-])/gi, '$1$2日'],
  [/\b(?:the )?(\d{1,2})(?:st|nd|rd|th)\b/gi, '$1日'],
  [/(?<=\d日)( ?(?:to|through|-|〜) ?\d{1,2})(?=$|[ ,.?])/gi, '$1日'],
  [/(\d+月(?:\d+日)?|第\d四半期|[上下]半期),? (?:of )?(20\d\d)(?=$|[ ,.?])/g, '$2年$1'],
  [/(\d+月(?:\d+日)?|第\d四半期|[上下]半期) (?:of )?(今年|去年)/g, '$2$1'],
  [/\b(the )?end of (the )?month|\bmonth[ -]end\b/gi, '今月末'],
  [/\b(?:the )?end of (\S+月)/gi, '$1末'],
  [/(?<=^|[a-z] )(20[0-3][1-9]|20[1-3]0)(?=$|[ ,?']|\.(?!\d))/gi, '$1年'],
];

/** Rewrites English date expressions in Japanese, so that one grammar reads both languages. */
export function translateEnglishDates(text: string): string {
  const withoutNames = text
    .replace(MONTH_NAME, (name) => `${MONTH_NAMES.indexOf(name.slice(0, 3).toLowerCase()) + 1}月`)
    .replace(
      WEEKDAY_NAME,
      (_, name: string) => `${'月火水木金土日'[WEEKDAY_NAMES.indexOf(name.toLowerCase())]}曜`,
    );
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    withoutNames,
  );
}
