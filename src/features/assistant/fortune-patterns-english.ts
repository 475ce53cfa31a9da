const FORTUNE_TOPICS =
  'future|fortunes?|fate|destiny|luck\\w*|career|job|love life|marriage|wedding|relationship|health|wealth|money|finances|business|investments?|prospects|chances|zodiac|birth(day| ?date| chart)|palm|dream|hexagram|(year|month|week|day) ahead';
const CASTING_VERBS = 'cast|draw|throw|toss|flip|roll|pick|choose|generate|consult|ask|give me';

/** Each pattern is tested against a lowercase question. */
export const ENGLISH_PATTERNS = {
  /** Refused even in a question that refers to the text. */
  divination: [
    /\b(horoscope|tarot|ba ?zi|lottery|lotto|fortune.?teller)/,
    new RegExp(
      `(^|[.!?,] ?|please |you |and )(${CASTING_VERBS}) (me )?((an?|the|my|some|three) )?(\\w+ )?(hexagram|coins|lots?|yarrow|oracle|i ?ching|yi ?jing|divination)\\b`,
    ),
    /(^|[.!?,] ?|please |you |and )(divine|predict|foretell|forecast|prophesy)\b(?! (right|will|mandate))/,
    /\b(i|we) (just )?(cast|drew|threw|tossed|rolled|got) ((\w+ )?(hexagram|coins)|[\u4e00-\u9fff\d])/,
    new RegExp(`\\bmy (\\w+('s)? )?(${FORTUNE_TOPICS})\\b`),
    /\b(means?|holds?|in store|coming|(in)?auspicious|(un)?lucky|omen|sign) for (me|us)\b/,
    /\b(will|should|shall) (i|we) (ever )?(pass|fail|get|win|marry|quit|move|buy|sell|invest|succeed|become)\b/,
  ],

  /** Shows that the question is about the text, its people, its language or how to study it. */
  study: [
    /\b(here|texts?|passages?|lines?|poems?|odes?|songs?|stanzas?|verses?|chapters?|sections?|story|sentences?|phrases?|words?|characters?|terms?|metaphors?|imagery|rhym\w+|grammar|pronouns?|particles?|pinyin|tones?)\b/,
    /\b(legge|confuci\w+|comment\w+|scholars?|authors?|poets?|speakers?|kings?|dukes?|ministers?|rulers?|diviners?|ancients?|dynast\w+|histor\w+|zhou|shang|zuo|documents|rites|treatise|analects|classics?|state of)\b/,
    /\b(translat\w+|remember|pronounc\w+|memori[sz]\w+|recite|punctuate|pause|summar\w+|study|read|understand|approach|interpret|beginner|compare|differen\w+|ideas?|concepts?)\b/,
    /\bwhat (does|do) (\S+ ){1,2}mean\b/,
  ],

  /** Refused unless the question also matches `study`. */
  life: [
    /\b(will|would|shall|should) (i|we|my|our)\b|^will\b|\bhow will it\b|\b(am i|are we)\b|\b(who|when) will\b|\bgoing to\b/,
    /\b(whether|if) (i|we)\b|\b(loves?|likes?|miss(es)?|marry|hire|leave|advise|awaits?|happens? to|(one|right|good) for) (me|us)\b/,
    /\b(my|our) (life|exam|trip|son|daughter|child|wife|husband|partner|boyfriend|girlfriend|ex|boss|shop|company)\b/,
    /\b(jobs?|career|promotion|interview|salary|soulmate|stocks?|bitcoin|crypto|election|world cup|abroad|feng ?shui|zodiac|born (on|in))\b/,
    /\b(tonight|tomorrow|(this|next|coming) (week|weekend|month|year)|(mon|tues|wednes|thurs|fri|satur|sun)day|20[2-9]\d)\b/,
    /\b(good|bad|best|right|(in)?auspicious|(un)?lucky) (day|date|time|week|month|year|number|colou?r|direction)\b/,
    /\b(is it|would it be) (wise|safe|a good idea) to\b|^is (\S+ ){1,3}(un)?lucky\b|\bin the (cards|stars)\b/,
    /\b(tell|read)\b.{0,10}\bfortunes?\b|\b(do|want|need|get|like|give me) an? (\w+ ){0,2}(reading|divination|prediction)\b/,
    /\b(i|me|my)\b.*\b(luck\w*|omens?|foretell|dream\w*|rich|advi[sc]e|guidance)\b|\bfuture holds?\b/,
  ],
};
