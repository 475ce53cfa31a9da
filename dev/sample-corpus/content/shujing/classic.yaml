name: {zh: 尚書, en: Book of Documents}
source: shujing.xml
sections:
- {id: shujing-yu, name: {zh: 虞書, en: Documents of Yu}}
- {id: shujing-xia, name: {zh: 夏書, en: Documents of Xia}}
- {id: shujing-shang, name: {zh: 商書, en: Documents of Shang}}
