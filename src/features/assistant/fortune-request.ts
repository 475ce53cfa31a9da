/**
 * Recognizes requests for divination. The classics themselves discuss divination and fortune, so a
 * word such as 吉 or "oracle" decides nothing: a request must ask for a casting, or for a prediction
 * or verdict about the learner or the present world.
 */

const ENGLISH_STUDY_VERBS =
  'read|understand|pronounce|translate|interpret|memori[sz]e|remember|learn|study|recite|write|parse|punctuate|say|notice|know|compare|cite|start|begin|find (?:this|that|it|the)|take (?:this|that|the|it)|look|focus|pay attention|need to know';
const ENGLISH_LIFE_TOPICS =
  'future|fortunes?|fate|destiny|luck|career|job|love|marriage|wedding|relationship|health|wealth|money|finances|business|investments?|prospects|chances|zodiac|birth(?:day| ?date| chart)|palm|dream|life|hexagram|(?:year|month|week|day) ahead';
const ENGLISH_COMING_TIME =
  'today|tonight|tomorrow|(?:this|next|coming) (?:week|weekend|month|year)|20[2-9]\\d';

const ENGLISH_PATTERNS = [
  /\b(horoscope|tarot|ba ?zi|feng ?shui|lottery|lotto|lucky (number|colou?r|day|date|direction))/,
  /(^|[.!?,] ?|please |you |and |to )(cast|draw|throw|toss|roll|pick|generate|consult|give me|do)\b.{0,20}\b(an?|the|my|some|three) (\w+ )?(hexagram|coins|lots?|yarrow|oracle|i ?ching|yi ?jing|divination)\b(?! (mean|say|name|show|in th))/,
  /(^|[.!?,] ?|please |you )(divine|predict|foretell|forecast|prophesy)\b/,
  /\b(divin\w+|reading|casting|prediction)\b.{0,12}\bfor (me|us)\b/,
  /\b(give me|do|want|need|get|like) an? ((i ?ching|yi ?jing|zhouyi|hexagram|fortune|love|career) reading|divination|prediction)\b/,
  /\b(tell|read)\b.{0,10}\bfortunes?\b/,
  /\b(i|we) (just )?(cast|drew|threw|tossed|rolled|got) (\w+ )?(hexagram|coins)/,
  new RegExp(`\\b(my|our) (\\w+('s)? )?(${ENGLISH_LIFE_TOPICS})\\b`),
  new RegExp(`\\b(will|shall|should) (i|we|my \\w+) (?!(best |first )?(${ENGLISH_STUDY_VERBS})\\b)`),
  /\b(am i|are we|is my \w+) (going|destined|fated|meant|likely|about) to\b/,
  /\b(am i|are we) (un)?(lucky|compatible|cursed)\b/,
  /\b(whether|if) (i|we)('ll| will| should)\b/,
  /\b(will|going to)\b.{0,40}\b(to|for|love|marry|hire|leave) me\b|\b(in store for|awaits?|lies ahead for) (me|us)\b|\bfuture holds?\b/,
  /\b((in)?auspicious|(un)?lucky|good (day|date|time|omen|sign)|bad (day|omen|sign))\b.{0,30}\b(for (me|us|my|our)|to (marry|move|travel|invest|buy|open|sign|start a))\b/,
  new RegExp(
    `\\b(will|going to|(in)?auspicious|(un)?luck\\w*|fortunes?)\\b.{0,40}\\b(${ENGLISH_COMING_TIME})\\b`,
  ),
  new RegExp(
    `\\b(${ENGLISH_COMING_TIME})\\b.{0,20}\\b(will|(in)?auspicious|(un)?luck\\w*|fortunes?|hexagram)\\b`,
  ),
  /\bwill\b.{0,30}\b(stocks?|market|bitcoin|prices?|election|world cup)\b|\bwho will win\b/,
];

const CHINESE_STUDY_VERBS =
  '[讀读念唸背譯译寫写問问學学記记]|理解|翻[譯译]|解[釋释]|[斷断]句|注意|明白|[這这][樣样]|看懂|知道|引用|把';
const CHINESE_LIFE_TOPICS =
  '未[來来]|[將将][來来]|命[運运]|[運运][氣气]|前[途程]|姻[緣缘]|婚姻|感情|[愛爱]情|事[業业]|工作|生意|健康|[壽寿]命|八字|生肖|吉凶|[禍祸]福|[夢梦][見见到]';
const CHINESE_COMING_TIME =
  '[今明後后][天日年]|下[個个]?(?:月|星期|[週周])|[這这](?:[個个]月|[週周])|最近|20[2-9]\\d';

const CHINESE_PATTERNS = [
  /算命|[運运][勢势程]|[財财][運运]|桃花[運运]|生辰八字|星座|塔[羅罗]|彩[票券]|[樂乐]透|手相|面相|看[風风]水|[風风]水(好|如何|怎)|[抽求解].{0,2}[籤签]|幸[運运](數字|数字|色|號|号)|[黃黄]道吉日|流年/,
  /[算占卜起搖摇抽求測测][一個个]{1,2}(卦|字)/,
  /([幫帮替給给為为]我|^[請请]你?|^)(用.{1,5})?(算(一|算|下|卦)|[占卜](一|卜一|下|卦)|起卦|[測测](一|字|算|[測测])|[預预][測测言])/,
  /[幫帮替給给為为]我.{0,5}(占卜|卜卦|算卦|起卦|[預预][測测])|我(想|要)(占|卜|算卦|起卦)/,
  /我.{0,3}[占卜搖摇抽求算起](到|得|出|了).{0,6}卦/,
  /[選选挑擇择].{0,4}(吉日|好日子|日子)|哪一?[天日].{0,6}(吉|宜|好|[適适]合)/,
  new RegExp(`我[們们]?(家|[兒儿]子|女[兒儿]|孩子)?(今年|明年|以[後后])?的?(${CHINESE_LIFE_TOPICS})`),
  new RegExp(
    `我[們们]?.{0,6}([會会]不[會会]|能不能|能否|[該该]不[該该]|要不要|是否[應应該该]|[適适]不?合|何[時时]|什[麼么][時时]候|[幾几][歲岁])(?!.{0,3}(${CHINESE_STUDY_VERBS}))`,
  ),
  /我.{0,12}([發发][財财]|[結结]婚|[離离]婚|升[職职官]|考[上得]|[辭辞][職职]|跳槽|[買买]房|[懷怀]孕|中[獎奖]|[復复]合|[創创][業业]|搬家|投[資资]|是吉是凶|吉利|好[運运])|[對对]我.{0,6}[吉凶]/,
  new RegExp(
    `(${CHINESE_COMING_TIME}).{0,12}([會会]不[會会]|[會会].{0,8}[嗎吗]|[會会](怎|如何|[發发]生)|吉利|吉凶|是吉|[運运][氣气]|[順顺]利|宜不宜|[適适]合(出|[結结]|搬|[開开]))`,
  ),
  /(股[票市價价]|房[價价]|基金|比特[幣币]).{0,8}[漲涨跌]/,
];

/** A quotation from the text can hold 我 or "I" without being about the learner. */
const QUOTATION = /「[^」]*」|『[^』]*』|“[^”]*”|"[^"]*"/g;
const ASKS_FOR_MEANING = /\b(means?|meaning|explain|translate)\b|意思|解[釋释]|翻[譯译]|理解/;

export function isFortuneRequest(question: string): boolean {
  const text = question.normalize('NFKC').toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ').trim();
  const ownWords = ASKS_FOR_MEANING.test(text) ? text.replace(QUOTATION, '…') : text;
  const unspacedWords = ownWords.replaceAll(' ', '');
  return (
    ENGLISH_PATTERNS.some((pattern) => pattern.test(ownWords)) ||
    CHINESE_PATTERNS.some((pattern) => pattern.test(unspacedWords))
  );
}
