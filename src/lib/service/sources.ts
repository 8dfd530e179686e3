/** Where each term can be read. Their names are in `src/locales/explain.ts`. */
const law = (name: string): string => encodeURI(`https://www.law.go.kr/법령/${name}`);

export const SOURCE_ADDRESSES = {
  cut1993: 'https://joongang.co.kr/article/2683898',
  cut2003: 'https://www.hankyung.com/article/2003031690221',
  cut2008: 'https://m.sedaily.com/NewsView/1HWFUMMIBU',
  freeze2011: 'https://www.kmib.co.kr/article/view_amp.asp?arcid=0004457861',
  cut2018: 'https://soda.donga.com/3/all/37/1404512/1',
  airForce2020: 'https://www.korea.kr/briefing/pressReleaseView.do?newsId=156393421',
  rotcTerms: 'https://haebyeong.com/mndnews/755278',
  serviceAct: law('병역법'),
  personnelAct: law('군인사법'),
  alternativeAct: law('대체역의편입및복무등에관한법률'),
  ownTerm: null,
};

export type Source = keyof typeof SOURCE_ADDRESSES;
