section: shujing-shang
title: {zh: 微子}
corrections:
- {segment: 026-2a.23, old: 吾家耄，遜于荒。, new: 吾家耄遜于荒。, reason: Punctuation follows the sentence structure.}
- {segment: 026-2a.24, old: 今爾無指(耆)告予，, new: 今爾無指告予，, reason: 'Editorial insertion, absent from the witnesses.'}
- {segment: 026-2a.32, old: 今殷民乃攘竊神祇之犧牷牲, new: 今殷民乃攘竊神祇之犧牷牲，, reason: Punctuation follows the sentence structure.}
- {segment: 026-2a.33, old: 用，, new: 用, reason: Punctuation follows the sentence structure.}
- {segment: 026-2a.35, old: 降監殷民, new: 降監殷民，, reason: Punctuation follows the sentence structure.}
- {segment: 026-2a.36, old: 用乂，, new: 用乂, reason: Punctuation follows the sentence structure.}
- {segment: 026-2a.42, old: 商其淪其典喪，, new: 商其淪喪，, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 026-2a.45, old: 我舊云，刻子；, new: 我舊云刻子；, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 026-2a.2
  last: 026-2a.25
  opening: 微子若曰父
- first: 026-2a.26
  last: 026-2a.39
  opening: 父師若曰王
- first: 026-2a.40
  last: 026-2a.49
  opening: 商今其有災
