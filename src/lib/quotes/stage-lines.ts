/** Lines for the stages that are unlike the rest. Each suits all three versions. */
import type { Situation } from '../today/lead';
import type { Line } from './lines';

// prettier-ignore
export const BY_SITUATION: Partial<Record<Situation['kind'], readonly Line[]>> = {
  recruit: [
    ['처음 몇 주가 제일 길어요. 원래 그래요.', 'The first weeks are the longest.'],
    ['훈련소에서는 무소식이 희소식이에요.', 'From camp, no news is good news.'],
    ['주말의 한 시간이 한 주를 버티게 해요.', 'One weekend hour carries a whole week.'],
    ['낯선 것도 하루만큼씩 익숙해져요.', 'It gets a day less strange every day.'],
    ['수료식은 생각보다 가까이 있어요.', 'Graduation is nearer than it feels.'],
    ['모두가 처음이에요. 서툴러도 괜찮아요.', 'Everyone is new to this.'],
    ['하고 싶은 말은 적어 두세요. 통화는 짧아요.', 'Calls are short. Note what to say.'],
    ['번호로 불려도 이름은 그대로예요.', 'Behind the number is the same name.'],
    ['첫 단추는 벌써 끼웠어요.', 'The hardest step is already taken.'],
    ['잘 먹고 잘 자는 게 양쪽 모두의 임무.', 'Orders for both sides: eat, and sleep.'],
    ['전역은 멀어도 수료식은 몇 주예요.', 'For now, count only to graduation.'],
    ['같은 날 시작한 사람이 아주 많아요.', 'Many others began on the same day.'],
    ['다시 만나면 할 이야기가 쌓이고 있어요.', 'The stories are piling up.'],
  ],
  exercise: [
    ['조용한 날에도 숫자는 줄고 있어요.', 'The number falls on silent days too.'],
    ['연락이 없는 건 훈련 중이라서예요.', 'The silence is only the training.'],
    ['끝나고 듣는 목소리는 더 반가워요.', 'The first call after is the best one.'],
    ['다치지 않고 마치는 게 제일이에요.', 'What matters is a safe return.'],
    ['산에서도 같은 달이 보여요.', 'The same moon is over the hills.'],
    ['훈련에도 마지막 날이 있어요.', 'Every exercise has a last day.'],
    ['못 한 말은 모아 두었다 한꺼번에.', 'Save it all up, and tell it at once.'],
  ],
  meeting: [
    ['오늘은 숫자 말고 얼굴을 봐요.', 'Today, look at faces, not numbers.'],
    ['오늘만큼은 시간이 천천히 가도 좋아요.', 'For once, time may go slowly.'],
    ['같이 먹는 밥이 제일 맛있어요.', 'A meal tastes best at one table.'],
    ['아무것도 안 해도 꽉 찬 하루.', 'Even doing nothing fills the day.'],
    ['사진 한 장 남겨요. 다음까지 볼 거예요.', 'Take a picture to last until next time.'],
    ['웃고 있는 동안에도 복무일은 쌓여요.', 'The happy days count as served too.'],
    ['이날을 세어 왔잖아요. 마음껏 누려요.', 'This is the day you were counting to.'],
  ],
};

// prettier-ignore
export const LAST_WEEKS: readonly Line[] = [
  ['이제 달력 한 장이면 돼요.', 'It all fits on one calendar page now.'],
  ['마지막 며칠이 제일 느려요. 그래도 가요.', 'The last days are slow, but they go.'],
  ['슬슬 그날 입을 옷을 골라 볼까요.', 'Time to choose what to wear that day.'],
  ['떨어지는 낙엽도 조심할 때예요.', 'Now is the time to mind every step.'],
  ['“마지막”이 붙는 일이 하나씩 늘어요.', 'More and more things are the last time.'],
  ['세 자리였던 숫자를 기억하나요.', 'Remember when it had three digits?'],
  ['마중 나갈 길을 미리 찾아봐요.', 'Look up the way to the gate.'],
  ['끝이 보이는 길은 걸음도 가벼워요.', 'Steps are light with the end in sight.'],
  ['적어 둔 하고 싶은 일, 이제 꺼내도 돼요.', 'Get out that list of things to do.'],
  ['고마웠던 사람들에게 인사할 시간.', 'It is time for the thank-yous.'],
  ['다음 달 약속은 마음 놓고 잡아요.', 'Make any plans you like for next month.'],
  ['여기까지 온 것만으로 대단해요.', 'Look how far you have come.'],
  ['“언젠가”가 “곧”이 되었어요.', '“One day” has turned into “soon”.'],
  ['끝까지 무사히. 그거면 돼요.', 'Safe to the end is all that is asked.'],
];
