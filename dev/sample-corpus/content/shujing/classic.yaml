name: {zh: 尚書, en: Book of Documents}
source: shujing.xml
sections:
- {id: shujing-yu, name: {zh: 虞書, en: Documents of Yu}}
