/** A name as someone close says it. */

/** How given names end, where they end in a consonant. */
const NAME_ENDINGS =
  '건결겸경곤관광국권균근길늘담덕동든람록린림만명목문민범별복봉빈산상석선섭성솔순승식신안언연열엽영온완용욱운울웅원윤율은익인일정종준중진찬창천철춘탁택필학한헌혁현협형홍환훈흠';
/** Family names with which a given name seldom begins, so that 김준 is a whole name. */
const FAMILY_NAMES = '김이박최조장임오권황송류전고손배백허남심노곽차구엄변안';
const NOT_NAMES = ['형', '큰형', '친형', '애인', '연인', '군인', '본인', '당신', '곰신'];

const GIVEN_NAME = new RegExp(`^((?![${FAMILY_NAMES}])[가-힣])?[${NAME_ENDINGS}]$`);

/** `민준` is `민준이`. `지호`, the full name `김민준` and the nickname `내사랑` stay as they are. */
export function called(name: string): string {
  return GIVEN_NAME.test(name) && !NOT_NAMES.includes(name) ? `${name}이` : name;
}
