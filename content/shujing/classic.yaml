name: {zh: 尚書, en: Book of Documents}
source: data/tls/KR1b0001.xml
sections:
- id: shujing-yu
  name: {zh: 虞書, en: Documents of Yu}
- id: shujing-xia
  name: {zh: 夏書, en: Documents of Xia}
- id: shujing-shang
  name: {zh: 商書, en: Documents of Shang}
- id: shujing-zhou
  name: {zh: 周書, en: Documents of Zhou}
- id: shujing-xu
  name: {zh: 書序, en: Prefaces}
replacements:
- {old: 荅, new: 答, reason: Standard form of a graphic variant.}
- {old: 玆, new: 茲, reason: Standard form of a graphic variant.}
- {old: 恊, new: 協, reason: Standard form of a graphic variant.}
- {old: 脩, new: 修, reason: Standard form of a graphic variant.}
- {old: 竝, new: 並, reason: Standard form of a graphic variant.}
- {old: 柰, new: 奈, reason: Standard form of a graphic variant.}
- {old: 肈, new: 肇, reason: Standard form of a graphic variant.}
- {old: 揔, new: 總, reason: Standard form of a graphic variant.}
- {old: 勑, new: 敕, reason: Standard form of a graphic variant.}
- {old: 遟, new: 遲, reason: Standard form of a graphic variant.}
- {old: 厤, new: 曆, reason: Standard form of a graphic variant.}
- {old: 鈆, new: 鉛, reason: Standard form of a graphic variant.}
- {old: 僣, new: 僭, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {old: 渮, new: 菏, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {old: 刖, new: 刵, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
excluded:
- {first: 017-3a.6, last: 017-3a.6, reason: Editorial note that the chapter is lost.}
- {first: 017-4a.6, last: 017-4a.6, reason: Editorial note that the chapter is lost.}
- {first: 017-5a.5, last: 017-5a.5, reason: Editorial note that the chapter is lost.}
- {first: 017-6a.4, last: 017-6a.4, reason: Editorial note that the chapter is lost.}
- {first: 017-7a.4, last: 017-7a.4, reason: Editorial note that the chapter is lost.}
- {first: 017-8a.4, last: 017-8a.4, reason: Editorial note that the chapter is lost.}
- {first: 059-1a.3, last: 059-163a.7, reason: Appendix of fragments quoted in other books (逸文).}
