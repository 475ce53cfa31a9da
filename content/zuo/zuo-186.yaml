section: zuo-xiang
title:
  zh: 樂喜備火
subtitle:
  zh: 襄公九年
  en: Duke Xiang, year 9 (564 BCE)
corrections:
  - {segment: 009-193a.33, old: 師命四, new: 師令四, reason: 'Received reading 令, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 009-186a.2
    last: 009-191a.2
    opening: 九年春宋
    kind: annals
  - first: 009-193a.2
    last: 009-193a.32
    opening: 九年春宋
  - first: 009-193a.33
    last: 009-195a.1
    opening: 二師令四
  - first: 009-195a.2
    last: 009-196a.1
    opening: 夏季武子
