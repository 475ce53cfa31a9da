name: {zh: 禮記, en: Book of Rites}
source: liji.xml
sections:
- {id: liji-scholar, name: {zh: 儒者的儀容與修養, en: The Scholar’s Bearing and Cultivation}}
