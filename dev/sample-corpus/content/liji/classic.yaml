name: {zh: 禮記, en: Book of Rites}
source: liji.xml
sections:
- {id: liji-conduct, name: {zh: 日用儀節與禮事, en: Daily Conduct and Ritual Anecdotes}}
- {id: liji-institutions, name: {zh: 制度、時令與問答, en: 'Institutions, Seasons and Questions'}}
- {id: liji-origins, name: {zh: 禮的源流與精神, en: Origins and Spirit of Ritual}}
- {id: liji-learning-and-music, name: {zh: 教育與音樂, en: Learning and Music}}
- {id: liji-discourses, name: {zh: 孔門論說, en: Discourses of the Confucian School}}
- {id: liji-scholar, name: {zh: 儒者的儀容與修養, en: The Scholar’s Bearing and Cultivation}}
