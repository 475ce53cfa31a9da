section: zuo-xi
title:
  zh: 齊桓下拜受胙
subtitle:
  zh: 僖公九年
  en: Duke Xi, year 9 (651 BCE)
corrections:
  - {segment: 005-144a.21, old: -恐, new: 恐, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 005-149a.13, old: 以貣。, new: 以貳。, reason: 'Received reading 貳, as in sbck-zuo and siku-zuo.'}
retained:
  - {segment: 005-147a.4, text: 丕, reason: 丕 and 㔻 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 005-135a.2
    last: 005-140a.3
    opening: 九年春王
    kind: annals
  - first: 005-142a.2
    last: 005-143a.1
    opening: 九年春宋
  - first: 005-143a.2
    last: 005-145a.1
    opening: 夏會于葵
  - first: 005-145a.2
    last: 005-147a.1
    opening: 秋齊侯盟
  - first: 005-147a.2
    last: 005-149a.1
    opening: 九月晉獻
  - first: 005-149a.2
    last: 005-150a.1
    opening: 及里克將
  - first: 005-150a.2
    last: 005-152a.1
    opening: 冬十月里
  - first: 005-152a.2
    last: 005-153a.1
    opening: 齊侯以諸
  - first: 005-153a.2
    last: 005-156a.1
    opening: 晉郤芮使
  - first: 005-156a.2
    last: 005-157a.1
    opening: 宋襄公即
