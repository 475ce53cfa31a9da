name: {zh: 禮記, en: Book of Rites}
source: data/tls/KR1d0052.xml
sections:
- id: liji-conduct
  name: {zh: 日用儀節與禮事, en: Daily Conduct and Ritual Anecdotes}
- id: liji-institutions
  name: {zh: 制度、時令與問答, en: 'Institutions, Seasons and Questions'}
- id: liji-origins
  name: {zh: 禮的源流與精神, en: Origins and Spirit of Ritual}
- id: liji-household
  name: {zh: 家室、服制與宗法, en: 'Household, Dress and Lineage'}
- id: liji-learning-and-music
  name: {zh: 教育與音樂, en: Learning and Music}
- id: liji-funerals
  name: {zh: 喪葬之禮, en: Funeral Rites}
- id: liji-sacrifices
  name: {zh: 祭祀, en: Sacrifices}
- id: liji-discourses
  name: {zh: 孔門論說, en: Discourses of the Confucian School}
- id: liji-mourning
  name: {zh: 居喪與喪服, en: Mourning}
- id: liji-scholar
  name: {zh: 儒者的儀容與修養, en: The Scholar’s Bearing and Cultivation}
- id: liji-meanings
  name: {zh: 諸禮之義, en: Meanings of the Ceremonies}
replacements:
- {old: 摰, new: 摯, reason: Nonstandard form; siku-liji has 摯.}
- {old: 遟, new: 遲, reason: Nonstandard form; siku-liji has 遲.}
- {old: 揔, new: 總, reason: Nonstandard form of 總.}
- {old: 暭, new: 皞, reason: 'Nonstandard form of 皞, which the source uses elsewhere.'}
- {old: 歛, new: 斂, reason: Wrong character; siku-liji has 斂.}
- {old: 𤺺, new: 癉, reason: Standard form of a character outside the BMP.}
- {old: 『『, new: 『, reason: Doubled quotation mark.}
- {old: －, new: '', reason: Stray dash after a punctuation mark.}
- {old: ─, new: '', reason: Stray dash after a punctuation mark.}
