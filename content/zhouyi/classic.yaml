name:
  zh: 周易
  en: Zhouyi
source: data/tls/KR1a0001.xml
sections:
- id: zhouyi-shang-jing
  name: {zh: 上經, en: Upper Canon}
- id: zhouyi-xia-jing
  name: {zh: 下經, en: Lower Canon}
- id: zhouyi-yi-zhuan
  name: {zh: 易傳, en: The Wings}
replacements:
- {old: 、, new: ，, reason: The source uses the enumeration comma as a clause comma.}
- {old: 《, new: '', reason: The source puts title marks around ordinary words; book titles are restored below.}
- {old: 》, new: '', reason: Closing title mark; see the previous entry.}
- {old: 「, new: '', reason: The source puts quotation marks around single words; corrections restore those of speech and citation.}
- {old: 」, new: '', reason: Closing quotation mark; see the previous entry.}
- {old: 彖曰, new: 《彖》曰, reason: Title of a commentary.}
- {old: 象曰, new: 《象》曰, reason: Title of a commentary.}
- {old: 文言曰, new: 《文言》曰, reason: Title of a commentary.}
- {old: 易曰, new: 《易》曰, reason: Title of the book.}
- {old: 無, new: 无, reason: 'The Zhouyi writes 无 throughout, as in sbck-zhouyi.'}
- {old: 蒺蔾, new: 蒺藜, reason: Standard form of the plant name.}
excluded:
- {first: 001-1a.3, last: 001-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 002-1a.3, last: 002-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 003-1a.3, last: 003-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 004-1a.3, last: 004-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 005-1a.3, last: 005-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 006-1a.3, last: 006-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 007-1a.3, last: 007-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 008-1a.3, last: 008-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 009-1a.3, last: 009-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 010-1a.3, last: 010-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 011-1a.3, last: 011-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 012-1a.3, last: 012-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 013-1a.3, last: 013-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 014-1a.3, last: 014-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 015-1a.3, last: 015-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 016-1a.3, last: 016-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 017-1a.3, last: 017-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 018-1a.3, last: 018-1a.4, reason: Hexagram symbol and trigram header.}
- {first: 019-1a.3, last: 019-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 020-1a.3, last: 020-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 021-1a.3, last: 021-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 022-1a.3, last: 022-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 023-1a.3, last: 023-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 024-1a.3, last: 024-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 025-1a.3, last: 025-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 026-1a.3, last: 026-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 027-1a.3, last: 027-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 028-1a.3, last: 028-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 029-1a.3, last: 029-1a.4, reason: Hexagram symbol and trigram header.}
- {first: 030-1a.3, last: 030-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 031-1a.3, last: 031-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 032-1a.3, last: 032-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 033-1a.3, last: 033-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 034-1a.3, last: 034-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 035-1a.3, last: 035-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 036-1a.3, last: 036-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 037-1a.3, last: 037-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 038-1a.3, last: 038-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 039-1a.3, last: 039-1a.4, reason: Hexagram symbol and trigram header.}
- {first: 040-1a.3, last: 040-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 041-1a.3, last: 041-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 042-1a.3, last: 042-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 043-1a.3, last: 043-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 044-1a.3, last: 044-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 045-1a.3, last: 045-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 046-1a.3, last: 046-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 047-1a.3, last: 047-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 048-1a.3, last: 048-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 049-1a.3, last: 049-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 050-1a.3, last: 050-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 051-1a.3, last: 051-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 052-1a.3, last: 052-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 053-1a.3, last: 053-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 054-1a.3, last: 054-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 055-1a.3, last: 055-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 056-1a.3, last: 056-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 057-1a.3, last: 057-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 058-1a.3, last: 058-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 059-1a.3, last: 059-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 060-1a.3, last: 060-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 061-1a.3, last: 061-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 062-1a.3, last: 062-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 063-1a.3, last: 063-1a.3, reason: Hexagram symbol and trigram header.}
- {first: 064-1a.3, last: 064-1a.3, reason: Hexagram symbol and trigram header.}
